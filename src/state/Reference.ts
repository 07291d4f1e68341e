/** The bundled reference that story text draws on: the glossary and the names of statutes. */

import { citeStatute } from '@content/Acts';
import glossary from '@content/glossary.json';
import { createTermFinder, type TermFinder } from '@core/glossary';
import type { StatuteRef } from '@core/models/Case';
import type { Language } from '@core/models/Text';

function referenceIn(language: Language): {
  findTerms: TermFinder;
  cite: (statute: StatuteRef) => string;
} {
  return {
    findTerms: createTermFinder(glossary, language),
    cite: (statute) => citeStatute(statute, language),
  };
}

export const REFERENCE = { ko: referenceIn('ko'), en: referenceIn('en') };
