import { Alert } from 'react-native';
import type { Alerts } from '../shared/types/services';

export function createAlerts(): Alerts {
  return {
    showAlert: ({ title, message, buttons }) =>
      new Promise(resolve => {
        Alert.alert(
          title,
          message,
          buttons.map(({ value, label, style }) => ({
            text: label,
            style,
            onPress: () => resolve(value),
          })),
          { cancelable: true, onDismiss: () => resolve(null) },
        );
      }),
  };
}
