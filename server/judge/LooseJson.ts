/** Reads JSON that a model has damaged. */

import { jsonrepair } from 'jsonrepair';

const SPOKEN_KEY =
  /"(statement|question|verdict|reasons?|explanation|rationale)"\s*[:：]\s*"(?:"")?/;
/** Each way in which such a string can be seen to end, whatever became of its closing quote. */
const STRING_ENDS = [
  /(?:"""|["”'])?[\s,，]{0,20}(?=["“'][\p{L}\w ]{1,30}["”']\s*[:：]\s*(?:["“'{[\d]|true|false|null))/u,
  /",\s*(?=\w+\s*:\s*["'{[\d]|\/[/*]|"\w+"\s*:)/,
  /["”][\s,]*(?=\})/,
  /"(?:\s*,\s*(?:"\w*"?)?)?\s*$/,
];
const SPOKEN_STRING = new RegExp(
  `${SPOKEN_KEY.source}((?:\\\\[^]|[^\\\\])*?)(?:(${STRING_ENDS.map(({ source }) => source).join('|')})|\\\\?$)`,
  'giu'
);
const ESCAPE = /\\(?:u[\da-f]{4}|[^])/gi;
const ESCAPED_LAYOUT = /(?<=[{}]|["\d}],)\\n|\\n(?= *\})/g;

function attempt(parse: () => unknown): unknown {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

/** Undefined unless the source is valid JSON. */
export function parseStrictly(source: string): unknown {
  return attempt(() => JSON.parse(source));
}

/** After a blank line, a string that never closes has run on into the model's second thoughts. */
function spokenText(written: string, isClosed: boolean): string {
  const text = isClosed ? written : `${written.replace(/\n *\n[^]*/, '')}…`;
  return text.replace(ESCAPE, (escape) => String(parseStrictly(`"${escape}"`) ?? escape[1]));
}

/**
 * Judges quote the parties, and general repair often ends a string at the first such mark. So the
 * judge's own strings are lifted out first, and survive even if the rest is beyond repair.
 */
function repair(source: string): unknown {
  const spoken: Record<string, string> = {};
  const mended = source
    .replace(ESCAPED_LAYOUT, '\n')
    .replace(SPOKEN_STRING, (_, key: string, written: string, end?: string) => {
      const text = spokenText(written, end !== undefined);
      spoken[key] ??= text;
      return `"${key}": ${JSON.stringify(text)}, `;
    });
  return attempt(() => JSON.parse(jsonrepair(mended))) ?? spoken;
}

/** Repair comes second, since it refuses valid JSON whose last string has an unmatched bracket. */
export function parseLoosely(source: string): unknown {
  return parseStrictly(source) ?? repair(source);
}
