import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from './createTestApp';

export function advanceTimeAndRender(durationMs = undefined) {
  return act(() => advanceTime(durationMs));
}

/** Runs `change`, which operates a fake or a store, inside `act`, and renders its effects. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await advanceTimeAndRender();
}

export async function pressButton(name, role = 'button') {
  const button = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(button));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}

export function getOpenAlert(app) {
  return app.alerts.openAlert$.value;
}

export function answerAlert(app, buttonLabel) {
  return applyChange(() => getOpenAlert(app).pressButton(buttonLabel));
}

/** Picks an option of a `SelectField` through the events of the platform's native picker. */
export async function selectOption(fieldLabel, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(fieldLabel, 'combobox');
  }
  const picker = screen.getByLabelText(fieldLabel);
  const index = picker.props.items.findIndex(
    item => item.label === optionLabel,
  );
  const { value } = picker.props.items[index];
  if (Platform.OS === 'ios') {
    await applyChange(() =>
      fireEvent(picker, 'change', {
        nativeEvent: { newValue: value, newIndex: index },
      }),
    );
    await pressButton('Done');
  } else {
    await applyChange(() =>
      fireEvent(picker, 'select', { nativeEvent: { position: index } }),
    );
  }
}

/** On Sign-in: fills in the form and submits it. */
export async function submitCredentials({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** On Control: picks content by its name. */
export async function chooseContent(name) {
  await pressButton('Choose content');
  await typeText(/^Search/, name);
  await pressButton(new RegExp(`^${name},`));
}

/** On Control. */
export async function runPreset(name) {
  await pressButton(name);
  await pressButton('Start');
}
