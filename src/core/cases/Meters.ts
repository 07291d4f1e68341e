/** How choices move cost, days and the other party's emotion, and how these read. */

import type { Choice, Ending } from '@core/models/Case';
import type { Meters } from '@core/models/Run';

export const MAX_EMOTION = 4;

export const OPENING_METERS: Meters = { cost: 0, days: 0, emotion: 0 };

export type Mood = 'calm' | 'annoyed' | 'angry' | 'hostile' | 'reconciled';

export function metersAfter(meters: Meters, choice: Choice): Meters {
  return {
    cost: meters.cost + choice.costDelta,
    days: meters.days + choice.daysDelta,
    emotion: Math.min(MAX_EMOTION, Math.max(0, meters.emotion + choice.emotionDelta)),
  };
}

export function shownCost(meters: Meters): number {
  return Math.max(0, meters.cost);
}

export function shownDay(meters: Meters): number {
  return meters.days + 1;
}

export function moodOf(meters: Meters, ending?: Ending): Mood {
  if (ending?.reconciled) return 'reconciled';
  return (['calm', 'annoyed', 'angry'] as const)[meters.emotion] ?? 'hostile';
}
