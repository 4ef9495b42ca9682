import { fireEvent, screen, userEvent, act } from '@testing-library/react-native';

export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the input with `label`, and lets the form validate it. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function getItemUrl(item) {
  return `wellworn://items/${item.id}`;
}

export function getEditorUrl(item) {
  return `wellworn://edit-item?itemId=${item.id}`;
}
