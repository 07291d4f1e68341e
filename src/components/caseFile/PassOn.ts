/** Passes plain text on through the system's share sheet. */

import { Share } from 'react-native';

export const PASS_ON_BY: 'share' | 'copy' = 'share';

export async function passOn(message: string): Promise<void> {
  await Share.share({ message });
}
