import { DAY, describeSpan, FORMER_ZONE_NAMES, MINUTE, type Instant } from '@family-sos/contract';

export function describeAge(ms: number): string {
  return ms < MINUTE ? 'just now' : `${describeSpan(ms)} ago`;
}

export function ageOf(instant: Instant, now: number): number {
  return now - Date.parse(instant);
}

function midnightBefore(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** In the phone's time zone: "09:41" today, then "Yesterday 18:42", "Monday 07:10", "12 Dec 08:15". */
export function describeMoment(instant: Instant, now: number): string {
  const date = new Date(instant);
  const clock = date.toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' });
  const daysAgo = Math.round((midnightBefore(now) - midnightBefore(date.getTime())) / DAY);
  if (daysAgo === 0) return clock;
  if (daysAgo === 1) return `Yesterday ${clock}`;
  const day: Intl.DateTimeFormatOptions =
    daysAgo > 0 && daysAgo < 7 ? { weekday: 'long' } : { day: 'numeric', month: 'short' };
  return `${date.toLocaleDateString(undefined, day)} ${clock}`;
}

/** With the year and the time, to tell things apart: "12 Dec 2026, 08:15". */
export function describeDate(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, {
    ...{ day: 'numeric', month: 'short', year: 'numeric' },
    ...{ hour: '2-digit', minute: '2-digit' },
  });
}

/** A phone that has had no updates knows a renamed zone only by its former name. */
const onAnyPhone = (timeZone: string): string => FORMER_ZONE_NAMES[timeZone] ?? timeZone;

/** Such as "09:41", or undefined if the phone does not know the zone. */
export function timeOfDayIn(zone: string, time: number): string | undefined {
  const parts = { hour: '2-digit', minute: '2-digit', timeZone: onAnyPhone(zone) } as const;
  try {
    return new Date(time).toLocaleTimeString(undefined, parts);
  } catch {
    return undefined;
  }
}

export function greeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The date in a time zone at this time, and those before it, newest first, as YYYY-MM-DD. */
export function lastDays(count: number, now: number, zone: string): string[] {
  const timeZone = onAnyPhone(zone);
  const [month = 1, day = 1, year = 0] = new Date(now)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' })
    .split('/')
    .map(Number);
  return Array.from({ length: count }, (_, ago) =>
    new Date(Date.UTC(year, month - 1, day - ago)).toISOString().slice(0, 10),
  );
}

/** Words a YYYY-MM-DD date in the phone's language. */
export function describeDay(day: string, parts: Intl.DateTimeFormatOptions): string {
  return new Date(day).toLocaleDateString(undefined, { ...parts, timeZone: 'UTC' });
}

/** Tells the time of day in a time zone, to the second. */
export function clockIn(timeZone?: string): (time: number) => string {
  const parts = { hour: '2-digit', minute: '2-digit', second: '2-digit' } as const;
  const clock = new Intl.DateTimeFormat(undefined, {
    ...parts,
    timeZone: timeZone && onAnyPhone(timeZone),
  });
  return time => clock.format(time);
}
