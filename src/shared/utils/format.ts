import type { Language } from '../types/language';

interface Formatters {
  time: Intl.DateTimeFormat;
  date: Intl.DateTimeFormat;
  decimal: Intl.NumberFormat;
}

function createFormatters(locale: string): Formatters {
  return {
    time: new Intl.DateTimeFormat(locale, {
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    }),
    date: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' }),
    decimal: new Intl.NumberFormat(locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 2,
    }),
  };
}

// British English has the 24-hour clock that Dutch users expect.
const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en-GB'),
  nl: createFormatters('nl-NL'),
};

export function formatTime(timestamp: string, language: Language): string {
  return FORMATTERS[language].time.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string, language: Language): string {
  return `${FORMATTERS[language].date.format(new Date(timestamp))} ${formatTime(timestamp, language)}`;
}

/** Formats `value` with one or two decimals. */
export function formatDecimal(value: number, language: Language): string {
  return FORMATTERS[language].decimal.format(value);
}
