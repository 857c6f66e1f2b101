import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the control with this accessible `name` is enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // `fireEventAsync` would await the handler, which can itself be waiting for a confirmation.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
