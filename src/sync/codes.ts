const LINK_CODE_LENGTH = 8;
const RECOVERY_CODE_LENGTH = 24;

/** Counted on the device, since its clock may disagree with the server's `expiresAt`. */
export const LINK_CODE_LIFETIME_MS = 10 * 60_000;

/** The letters and digits of a typed code, or null when it has the length of neither kind. */
export function parseCode(text: string): string | null {
  // NFKC converts the full-width characters of Japanese and Chinese keyboards.
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
  return code.length === LINK_CODE_LENGTH || code.length === RECOVERY_CODE_LENGTH ? code : null;
}

/** Groups of four characters, joined by hyphens. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
