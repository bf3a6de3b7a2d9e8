import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

/** "12.5 h", as an hour meter shows it. */
export function formatHours(hours: number): string {
  return `${hours.toFixed(1)} h`;
}

/** "8 min", "2 h" or "2 h 10 min". Any time at all is at least a minute. */
export function formatRunningTime(timeMs: number): string {
  const allMinutes = timeMs > 0 ? Math.max(Math.round(timeMs / millisecondsInMinute), 1) : 0;
  const hours = Math.floor(allMinutes / minutesInHour);
  const minutes = allMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
