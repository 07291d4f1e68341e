/** Numbers, money and dates as each language writes them. */

import type { Language } from '@core/models/Text';

const DATE_LOCALES = { ko: 'ko-KR', en: 'en-GB' } as const;
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** For whole numbers. Not Intl.NumberFormat, whose first use holds the first screen up by 100 ms. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatWon(amount: number): string {
  return `₩${formatNumber(amount)}`;
}

/** Writes a calendar date (`YYYY-MM-DD`) as the same day in every time zone. */
export function formatDate(
  date: string,
  language: Language,
  parts: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', day: 'numeric' }
): string {
  const key = JSON.stringify([language, parts]);
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(DATE_LOCALES[language], { ...parts, timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format.format(new Date(`${date}T00:00:00Z`));
}

/** The hour and minute on the device's own clock. */
export function formatTime(moment: Date, language: Language): string {
  return moment.toLocaleTimeString(DATE_LOCALES[language], { hour: 'numeric', minute: '2-digit' });
}
