// Hermes has neither API. Entry points import this module first, because
// libraries read these globals while they load.
import '@bacons/text-decoder/install';
import 'react-native-get-random-values';
