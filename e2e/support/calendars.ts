import { buildCalendarFeed } from '@test/support/calendarFeed';
import { getToday, type TestAccount } from './account';

/** Publishes two reservations and a block through the calendar stand-in, and returns the link. */
export async function publishFeed(
  { client }: TestAccount,
  name: string,
  start = getToday(),
): Promise<string> {
  await client.put(
    `/dev/calendars/${name}`,
    buildCalendarFeed(start, ['Reserved', 'Reserved', 'Airbnb (Not available)']),
  );
  return `https://calendars.example/${name}`;
}
