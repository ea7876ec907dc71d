import type { AxiosInstance } from 'axios';
import type { CalendarLink } from './types';

export async function syncCalendarLink(
  client: AxiosInstance,
  linkId: string,
): Promise<CalendarLink> {
  return (await client.post<CalendarLink>(`/calendar-links/${linkId}/sync`)).data;
}
