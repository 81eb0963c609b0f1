/** A day on the calendar, "2027-07-19". It has no time and no zone, so it is the same day everywhere. */
export type PlainDate = string;

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** The day that the clock on the cook's wall shows. */
export function localDate(now: Date): PlainDate {
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
    .toISOString()
    .slice(0, 10);
}

// A date with no time parses as midnight in UTC, which has no daylight saving.
export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function weekFrom(today: PlainDate): PlainDate[] {
  return WEEKDAYS.map((_, days) => addDays(today, days));
}

export function isWeekend(date: PlainDate): boolean {
  return new Date(date).getUTCDay() % 6 === 0;
}

export function weekdayOf(date: PlainDate): string {
  return WEEKDAYS[new Date(date).getUTCDay()] ?? date;
}

/** "Today", "Tomorrow", "Friday". */
export function dayName(date: PlainDate, today: PlainDate): string {
  return ['Today', 'Tomorrow'][daysBetween(today, date)] ?? weekdayOf(date);
}

/** "19 July". */
export function dayAndMonth(date: PlainDate): string {
  const day = new Date(date);
  return `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
}
