import { Alert } from 'react-native';
import { createAlerts } from '../../src/platform/alerts';

function showMastAlert() {
  const alertMock = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = createAlerts().showAlert({
    title: 'Raise mast?',
    buttons: [
      { value: 'cancel', label: 'Cancel', style: 'cancel' },
      { value: 'raise', label: 'Raise' },
    ],
  });
  const [, , nativeButtons, nativeOptions] = alertMock.mock.lastCall;
  return { answer, nativeButtons, nativeOptions };
}

it('resolves with the value of the pressed button', async () => {
  const { answer, nativeButtons } = showMastAlert();

  nativeButtons.find(button => button.text === 'Raise').onPress();

  expect(await answer).toBe('raise');
});

it('resolves with null when the alert is dismissed', async () => {
  const { answer, nativeOptions } = showMastAlert();

  nativeOptions.onDismiss();

  expect(await answer).toBeNull();
});
