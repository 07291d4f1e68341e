/** Reads JSON that a model has damaged. */

import { jsonrepair } from 'jsonrepair';

import { anyOf } from './Patterns';
import { findThoughts } from './SelfTalk';

const SPOKEN_KEY =
  /["“”']?\b(statement|question|verdict|reasons?|explanation)["”']?(?:\s*[:：]\s*|(?<=") )"(?:"")?/;
/** Where such a string ends. When in doubt it ends early, since what follows may be private. */
const STRING_END = anyOf(
  // Its closing quote, before the next key, a comment, a new line or the end.
  /"(?:"")?(?:\s*[,，;])+\s*(?=["“']?[\p{L}\w]{1,30}["”']?\s*[:：[{]|"\w+"\s*"|"[^"\s]*"?\s*$)/u,
  /"(?:"")?[ \t,，]*(?:(?:\/\/|#).*|(?=[\r\n}\]]|\/\*|$))[\s,]*/,
  // The next field or the last brace, whatever became of the closing quote.
  /["”']?[\s,，]{0,20}(?="[\p{L}\w ]{1,30}"\s*[:：]\s*(?:["“'{[\d]|true|false|null))/u,
  /["”']?[\s,，]{0,20}(?=[“'](?:scores?|feedback)[”']\s*[:：]|\}(?:\n|$))/
);
const SPOKEN_STRING = new RegExp(
  String.raw`(?<=[{}\],"\n] {0,20})${SPOKEN_KEY.source}((?:\\[^]|[^\\])*?)(?:(${STRING_END.source})|(?:\\(?:u\w{0,3})?)?$)`,
  'giu'
);
/** A key, a brace or a comment that damage has left among the words. */
const DEBRIS = anyOf(
  /["”']?[\w-]{1,40}(?:["”]:?|':) ["{[]|"[\w-]{1,40}"?: ?["{[]|[{,] ?\w{1,40}: [{[]/,
  /[",] "\w{1,40}":|",? "\w{1,40} "|"\}|\/\/ |\/\*/
);
const ESCAPE = /\\(?:u[\da-f]{4}|[^])/gi;
const ESCAPED_LAYOUT = /(?<=[{}]|["\d}],)\\n|\\n(?= *\})/g;
const LOST_BRACE = /(?<=\w"?: ?)(?="\w+": ?["\d])/g;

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

export function withoutDebris(text: string): string {
  const at = text.search(DEBRIS);
  return at < 0 ? text : text.slice(0, at).replace(/["”']?[\s,;{]{0,20}$/, '');
}

/** A string with no clear end stops at an unpaired quote after a sentence, or else at a blank line. */
function unclosedText(written: string): string {
  const [start = '', ...rest] = written.split(/(?<!\\)"/);
  const hasEnded = rest.length % 2 === 1 && /^.*[.?!]$/.test(start);
  return hasEnded ? start : `${written.replace(/\n *\n[^]*/, '')}…`;
}

function spokenText(written: string, isClosed: boolean): string {
  const runsIntoThought = findThoughts(written.split('\n').slice(1)).includes(true);
  const text = isClosed && !runsIntoThought ? written : unclosedText(written);
  return text.replace(ESCAPE, (escape) => String(parseStrictly(`"${escape}"`) ?? escape[1]));
}

function depthAtEnd(source: string): number {
  return source.split(/[{[]/).length - source.split(/[}\]]/).length;
}

/**
 * Judges quote the parties, and general repair often ends a string at the first such mark. So the
 * judge's own strings are lifted out first, and survive even if the rest is beyond repair.
 */
function repair(source: string): unknown {
  const spoken: Record<string, string> = {};
  const mended = source.replace(
    SPOKEN_STRING,
    (_, key: string, written: string, end: string | undefined, at: number) => {
      const text = withoutDebris(spokenText(written, end !== undefined));
      if (depthAtEnd(source.slice(0, at)) === 1) spoken[key] = text;
      return `"${key}": ${JSON.stringify(text)}, `;
    }
  );
  const read = (json: string): unknown =>
    JSON.parse(json, (_, value) => (typeof value === 'string' ? withoutDebris(value) : value));
  const repaired = attempt(() => read(jsonrepair(mended)));
  return Object.assign({}, repaired, spoken);
}

/** Repair comes second, since it refuses valid JSON whose last string has an unmatched bracket. */
export function parseLoosely(source: string): unknown {
  return (
    parseStrictly(source) ?? repair(source.replace(ESCAPED_LAYOUT, '\n').replace(LOST_BRACE, '{'))
  );
}
