import { addDays } from '@/domain/dates/calendar';

const NIGHT_COUNT = 3;

/** Returns an iCalendar feed with one three-night event per title, back to back from start. */
export function buildCalendarFeed(start: string, titles: string[]): string {
  const formatDate = (index: number): string =>
    addDays(start, index * NIGHT_COUNT).replaceAll('-', '');
  const events = titles.flatMap((title, index) => [
    'BEGIN:VEVENT',
    `UID:event-${index}@calendars.example`,
    `DTSTART;VALUE=DATE:${formatDate(index)}`,
    `DTEND;VALUE=DATE:${formatDate(index + 1)}`,
    `SUMMARY:${title}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR'].join('\r\n');
}
