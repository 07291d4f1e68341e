/** Shows the ads that are due, and tells the rest of the app while one is on screen. */

import { z } from 'zod/v3';

import { countEndingView, isEndingAdDue, isWaitAdDue, NO_ADS_YET, stampShown } from '@core/ads';
import type { AdState } from '@core/models/Ads';
import type { AdSlot } from '@services/AdSlot';

import { useAdActive } from './AdActive';
import { createCollection } from './Collection';
import { useConnection } from './Connection';

const { store, ready, update } = createCollection<AdState>({
  name: 'ads',
  schema: z.object({
    endingsViewedCount: z.number().int().nonnegative(),
    lastInterstitialAt: z.string().datetime().nullable(),
  }),
});

const pacing = (): AdState => store.getState().records.pacing ?? NO_ADS_YET;

async function show(slot: AdSlot | undefined, save: () => Promise<unknown>): Promise<boolean> {
  if (!slot || !useConnection.getState().online || useAdActive.getState()) return false;
  useAdActive.setState(true);
  await save();
  const shown = (await slot.show().catch(() => 'skipped')) === 'shown';
  if (shown) void update('pacing', (ads = NO_ADS_YET) => stampShown(ads, new Date()));
  useAdActive.setState(false);
  return shown;
}

/** Call once for each finished run. An ad that is due waits until the ending has been saved. */
export async function viewEnding(
  slot: AdSlot | undefined,
  endingSaved: Promise<unknown>
): Promise<void> {
  const due = isEndingAdDue(pacing(), new Date());
  const counted = update('pacing', (ads = NO_ADS_YET) => countEndingView(ads));
  if (due) await show(slot, () => Promise.all([endingSaved, counted]));
}

/**
 * Call while an AI request is pending. An ad that is due waits for `beforeShowing`. Resolves to
 * whether it was shown, once it has closed.
 */
export async function offerWaitAd(
  slot: AdSlot | undefined,
  shownInThisHearing: boolean,
  beforeShowing: () => Promise<unknown>
): Promise<boolean> {
  await ready;
  return isWaitAdDue(pacing(), new Date(), shownInThisHearing) && show(slot, beforeShowing);
}
