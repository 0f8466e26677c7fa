import type { Locale } from "date-fns";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { hu } from "date-fns/locale/hu";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { i18n, type Language } from "./i18n";

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, hu, de };

// Binary multiples, so that the 5,368,709,120-byte upload limit reads as 5 GB.
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** A Date, an ISO 8601 string or epoch milliseconds. */
type DateInput = Date | string | number;

export interface Formatters {
  /** "09:39" */
  formatTime: (date: DateInput) => string;
  /** "Today", "Yesterday", "6 Jan" or "6 Jan 2026" */
  formatDay: (date: DateInput, now: Date) => string;
  /** "Today, 09:39" */
  formatDateTime: (date: DateInput, now: Date) => string;
  /** "Today, 09:39:12" */
  formatExactDateTime: (date: DateInput, now: Date) => string;
  /** "09:39" on the current day, otherwise "6 Jan, 09:39" */
  formatTimeOrDateTime: (date: DateInput, now: Date) => string;
  /** "2 min ago" */
  formatRelativeTime: (date: DateInput, now: Date) => string;
  /** "45 s", "2 min 5 s" or "1 h 12 min" */
  formatDuration: (durationSec: number) => string;
  /** "11.8 MB", "860 MB" or "2.0 GB" */
  formatByteSize: (byteCount: number) => string;
  /** "87%" for 0.87 */
  formatPercent: (ratio: number) => string;
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, "common");
  const locale = DATE_LOCALES[language];

  function formatTime(date: DateInput): string {
    return format(date, "p", { locale });
  }

  function formatDate(date: DateInput, now: Date): string {
    const pattern = t(isSameYear(date, now) ? "date.pattern" : "date.patternWithYear");
    return format(date, pattern, { locale });
  }

  function formatDay(date: DateInput, now: Date): string {
    if (isSameDay(date, now)) {
      return t("date.today");
    }
    return isSameDay(date, subDays(now, 1)) ? t("date.yesterday") : formatDate(date, now);
  }

  function formatRelativeTime(date: DateInput, now: Date): string {
    const minutes = differenceInMinutes(now, date);
    const hours = differenceInHours(now, date);
    if (minutes < 1) {
      return t("date.justNow");
    }
    if (hours < 1) {
      return t("date.minutesAgo", { minutes });
    }
    if (hours < 24) {
      return t("date.hoursAgo", { hours });
    }
    // Counts calendar days, to agree with the day headers of a list.
    const options = { locale, unit: "day", addSuffix: true } as const;
    return formatDistanceStrict(startOfDay(date), startOfDay(now), options);
  }

  function formatDuration(durationSec: number): string {
    const totalSeconds = Math.round(durationSec);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    const parts = [
      hours > 0 && t("unit.hours", { value: hours }),
      minutes > 0 && t("unit.minutes", { value: minutes }),
      hours === 0 && (seconds > 0 || minutes === 0) && t("unit.seconds", { value: seconds }),
    ];
    return parts.filter(Boolean).join(" ");
  }

  function formatNumber(value: number, fractionDigits: number): string {
    return value.toLocaleString(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function formatByteSize(byteCount: number): string {
    if (byteCount >= 1000 * MEGABYTE) {
      return t("unit.gigabytes", { value: formatNumber(byteCount / GIGABYTE, 1) });
    }
    if (byteCount >= 1000 * KILOBYTE) {
      const fractionDigits = byteCount < 100 * MEGABYTE ? 1 : 0;
      return t("unit.megabytes", { value: formatNumber(byteCount / MEGABYTE, fractionDigits) });
    }
    return t("unit.kilobytes", { value: formatNumber(Math.ceil(byteCount / KILOBYTE), 0) });
  }

  return {
    formatTime,
    formatDay,
    formatDateTime: (date, now) => `${formatDay(date, now)}, ${formatTime(date)}`,
    formatExactDateTime: (date, now) =>
      `${formatDay(date, now)}, ${format(date, "pp", { locale })}`,
    formatTimeOrDateTime: (date, now) =>
      isSameDay(date, now) ? formatTime(date) : `${formatDate(date, now)}, ${formatTime(date)}`,
    formatRelativeTime,
    formatDuration,
    formatByteSize,
    formatPercent: (ratio) => t("unit.percent", { value: Math.round(ratio * 100) }),
  };
}
