/** Lays out text for a terminal, so that nothing a stranger wrote can act on it. */

/** Escape sequences, cursor moves, line breaks, and the marks that reverse the reading order. */
const ACTIVE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const SEOUL_TIME = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'short',
  timeStyle: 'short',
});

function defuse(text: string): string {
  return text.replace(
    ACTIVE_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

/** The start of a text, on one line. */
export function excerpt(text: string, length: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return defuse(characters.slice(0, length).join('')) + (characters.length > length ? '…' : '');
}

/** The whole text with a bar before each line, so that it cannot pass for the command's output. */
export function quoted(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) => `  | ${defuse(line)}`)
    .join('\n');
}

/** As in 2027-01-09 15:04. */
export function seoulTime(moment: Date): string {
  return SEOUL_TIME.format(moment);
}

/** Columns line up as long as wide characters stay in the last one. */
export function table(rows: (string | number)[][]): string {
  const cells = rows.map((row) => row.map(String));
  const widths = cells.reduce<number[]>(
    (widest, row) => row.map((cell, column) => Math.max(cell.length, widest[column] ?? 0)),
    []
  );
  return cells
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}
