/** Passes plain text on through the clipboard, since many browsers have no share sheet. */

export const PASS_ON_BY: 'share' | 'copy' = 'copy';

export async function passOn(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
}
