import * as fc from 'fast-check';

import { cleanText, textLength } from '@core/text';

test.each([
  ['999 syllables and an emoji', `${'가'.repeat(999)}😀`, 1000],
  ['Hangul pasted as loose jamo', '계약'.normalize('NFD'), 2],
  ['space around the text', ' \n계약\u3000', 2],
  ['a NUL and half an emoji', '계\0약\ud83d', 2],
])('counts %s', (_, text, length) => {
  expect(textLength(text)).toBe(length);
});

test('cleaning twice changes nothing, so the app and the server agree', () => {
  const unit = fc.constantFrom('\0', ' ', 'ᄀ', 'ᅡ', 'ᆨ', 'e', '\u0301', '\ud83d', '\ude00');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
    { seed: 2027, numRuns: 1000 }
  );
});
