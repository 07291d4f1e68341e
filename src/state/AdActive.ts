/** Whether an ad is on screen. While it is, nothing goes back, and what it stands before is hidden. */

import { create } from 'zustand';

export const useAdActive = create(() => false);
