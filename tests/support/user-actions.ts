import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the visible control with this accessibility label, and lets the work that it starts settle. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByRole(/^(button|radio|checkbox|switch|tab)$/, { name: label });
  await act(async () => fireEvent.press(control));
}

export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await pressControl(label);
}

/** Replaces the text of the visible input with this label. */
export async function enterText(label: string, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  const input = inputs.find((element) => String(element.type) === 'TextInput');
  if (!input) throw new Error(`No text input has the label ${label}`);
  await act(async () => fireEvent.changeText(input, text));
}
