/** A legal term and its plain explanation. */

import type { Language, LocalizedText } from './Text';

export interface Term {
  id: string;
  name: LocalizedText;
  /** Two plain sentences. */
  meaning: LocalizedText;
  /**
   * The wordings that are marked in a text, where they are not just the name. Square brackets
   * mark part of a phrase: `[hearing] (청문)` marks an everyday word only in that company.
   */
  forms?: Partial<Record<Language, string[]>>;
  /** Longer wordings that hold a form but mean something else. */
  lookalikes?: Partial<Record<Language, string[]>>;
}
