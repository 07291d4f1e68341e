/** The bundled document types and holidays. docs/deadlines.md says how to update them. */

import { articleName, citeStatute } from '@content/Acts';
import type { CalendarDate, DocumentType, HolidayTable } from '@core/models/Deadline';
import type { Language, LocalizedText } from '@core/models/Text';

import bundled from './documents.json';
import holidays from './holidays.json';
import reliefs from './relief.json';
import services from './service.json';

/** Articles by act. */
type Statutes = Partial<Record<string, string[]>>;

function citationOf(statutes: Statutes): LocalizedText {
  const cite = (language: Language): string =>
    Object.entries(statutes)
      .map(([act, articles = []]) =>
        articles
          .map((article, index) =>
            index === 0 ? citeStatute({ act, article }, language) : articleName(article, language)
          )
          .join(', ')
      )
      .join(' · ');
  return { ko: cite('ko'), en: cite('en') };
}

function cited<Entry extends object>(entry: Entry & { statutes?: Statutes }): Entry {
  return { ...entry, citation: entry.statutes && citationOf(entry.statutes) };
}

export const LAW_AS_OF: CalendarDate = bundled.lawAsOf;

/** JSON has no string unions, so the tests beside this file hold the data to the type. */
export const DOCUMENT_TYPES = bundled.documents.map(
  ({ service, rules, relief, ...type }): object => ({
    ...type,
    ways: services[service as keyof typeof services].map(cited),
    rules: rules.map(cited),
    relief: relief.map((id) => reliefs[id as keyof typeof reliefs]),
  })
) as readonly DocumentType[];

export const HOLIDAYS: HolidayTable = {
  ...holidays,
  names: new Map(Object.entries(holidays.names)),
};

export function findDocumentType(id: string): DocumentType | undefined {
  return DOCUMENT_TYPES.find((type) => type.id === id);
}
