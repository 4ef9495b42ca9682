// A string `name` matches the whole accessible name.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await press(page, name);
}

/** Presses a row, whose accessible name continues after `label` with a value or a description. */
export function pressRow(page, label) {
  return page.getByRole('button', { name: `${label},` }).click();
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function enterText(page, name, text) {
  return getTextField(page, name).fill(text);
}
