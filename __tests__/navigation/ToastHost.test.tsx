import { fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {
  renderApp,
  renderSignedInApp,
  renderVehicleInState,
} from '../support/renderApp';
import { advanceTimeAndRender, applyChange } from '../support/screenActions';

it('does not show an expired toast again when the app is remounted', async () => {
  const app = await renderSignedInApp();
  await applyChange(() =>
    app.stores.feedback
      .getState()
      .showToast('error', t => t('commands.timeout')),
  );
  await advanceTimeAndRender(5000);

  screen.unmount();
  await renderApp(app);

  expect(screen.queryByText('No response from vehicle')).not.toBeOnTheScreen();
});

it('raises toasts by the height of the banners on the tab bar', async () => {
  await renderVehicleInState({ mastState: 'fault', parkingBrake: false });
  const initialOffset = screen.UNSAFE_getByType(Toast).props.bottomOffset;

  fireEvent(screen.getByText(/Do not drive/), 'layout', {
    nativeEvent: { layout: { height: 50 } },
  });

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(
    initialOffset + 50,
  );
});
