import { createFormatters } from "../formatters";

const NOW = new Date("2027-01-09T09:41:00");

it.each([
  ["en", "2027-01-09T09:40:30", "Just now"],
  ["en", "2027-01-09T09:45:00", "Just now"],
  ["en", "2027-01-09T09:39:00", "2 min ago"],
  ["de", "2027-01-08T19:00:00", "vor 14 Std."],
  ["hu", "2027-01-09T09:23:00", "18 perce"],
  ["en", "2027-01-07T23:00:00", "2 days ago"],
])("formats a relative time in %s: %s", (language, date, expectedText) => {
  expect(createFormatters(language).formatRelativeTime(date, NOW)).toBe(expectedText);
});

it.each([
  ["en", "2027-01-09T09:32:00", "Today, 09:32"],
  ["de", "2027-01-08T17:04:00", "Gestern, 17:04"],
  ["en", "2027-01-06T17:04:00", "6 Jan, 17:04"],
  ["hu", "2026-12-24T17:04:00", "2026. dec. 24., 17:04"],
])("formats a date and time in %s: %s", (language, date, expectedText) => {
  expect(createFormatters(language).formatDateTime(date, NOW)).toBe(expectedText);
});

it.each([
  [0, "0 s"],
  [119.6, "2 min"],
  [125, "2 min 5 s"],
  [4325, "1 h 12 min"],
  [86_400, "24 h"],
])("formats a duration of %d seconds", (durationSec, expectedText) => {
  expect(createFormatters("en").formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  ["en", 1, "1 KB"],
  ["en", 12_373_197, "11.8 MB"],
  ["en", 901_775_360, "860 MB"],
  ["de", 5_368_709_120, "5,0 GB"],
])("formats a size in %s: %d bytes", (language, byteCount, expectedText) => {
  expect(createFormatters(language).formatByteSize(byteCount)).toBe(expectedText);
});
