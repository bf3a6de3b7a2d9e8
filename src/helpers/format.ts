import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "52.310" or "1:02.973", as on a timing screen. */
export function formatLapTime(timeMs: number): string {
  const wholeMs = Math.round(timeMs);
  const minutes = Math.floor(wholeMs / 60_000);
  const seconds = ((wholeMs % 60_000) / 1000).toFixed(3);
  return minutes === 0 ? seconds : `${minutes}:${seconds.padStart(6, '0')}`;
}

/** "52.3", for the round values on a chart's axis. */
export function formatLapTimeToTenths(timeMs: number): string {
  return formatLapTime(timeMs).slice(0, -2);
}

/** "+3" or "−3". What rounds to zero has no sign. */
export function formatSigned(value: number, decimals: number): string {
  const size = Math.abs(value).toFixed(decimals);
  if (Number(size) === 0) return size;
  return `${value > 0 ? '+' : '−'}${size}`;
}

/** A time difference in seconds: "+0.590". */
export function formatDelta(deltaMs: number, decimals = 3): string {
  return formatSigned(deltaMs / 1000, decimals);
}

export function formatDate(instant: string | Date): string {
  return format(instant, 'd MMM yyyy');
}

export function formatDay(instant: string | Date): string {
  if (isToday(instant)) return 'Today';
  if (isYesterday(instant)) return 'Yesterday';
  return formatDate(instant);
}

export function formatClock(instant: string | Date): string {
  return format(instant, 'HH:mm');
}

export function formatDayAndClock(instant: string | Date): string {
  return `${formatDay(instant)}, ${formatClock(instant)}`;
}

export function formatFileSize(bytes: number): string {
  const kilobytes = bytes / 1024;
  return kilobytes < 1000 ? `${Math.ceil(kilobytes)} kB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "1 lap", "3 laps". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** The facts of a row's second line, leaving out those that are missing. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
