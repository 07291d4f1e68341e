/** One thing wrong with a case, and where. */

export type Check =
  | 'Format'
  | 'Shape'
  | 'Size'
  | 'Depth'
  | 'Branching'
  | 'Stakes'
  | 'Odds'
  | 'Second chances'
  | 'No tell'
  | 'Emotion'
  | 'Continuity'
  | 'Text'
  | 'Law';

export interface Fault {
  check: Check;
  /** A file, a node, a node and a choice (`viewing/B`), or `case` for the case as a whole. */
  place: string;
  message: string;
}

/** No fault when the condition holds, so that a check reads as a list of what must be true. */
export function unless(holds: boolean, check: Check, place: string, message: string): Fault[] {
  return holds ? [] : [{ check, place, message }];
}

export function percent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}
