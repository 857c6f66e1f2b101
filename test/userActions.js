import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with this accessible `name`, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a button that asks for confirmation. `pressButton` would wait for the answer. */
export async function pressGuardedButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
