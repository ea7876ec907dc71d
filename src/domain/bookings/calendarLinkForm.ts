import * as z from 'zod';
import { defineRequiredTextField } from '@/domain/forms/fields';
import type { CalendarLink, Draft, Platform } from '@/lib/api/types';

const MAX_URL_LENGTH = 2000;
const LINK_PATTERN = /^(?:https|webcals?):\/\/([^\s/?#]+\.[^\s/?#]+)(\S*)$/i;

export const EXPORT_INSTRUCTIONS: Record<Platform, string> = {
  airbnb:
    'In Airbnb, open Calendar, choose the listing, then Availability and Connect calendars. Copy the Airbnb link.',
  booking_com:
    'In the Booking.com extranet, open Rates & availability, then Sync calendars. Copy the export link.',
  other:
    'Look for “Export calendar” or “iCal” in the platform’s calendar settings, and copy the link.',
};

export function suggestPlatform(url: string): Platform {
  const host = LINK_PATTERN.exec(url.trim())?.[1].toLowerCase() ?? '';
  if (/(^|\.)airbnb\./.test(host)) return 'airbnb';
  return /(^|\.)booking\.com$/.test(host) ? 'booking_com' : 'other';
}

export function createCalendarLinkFormSchema(otherLinks: readonly CalendarLink[]) {
  const removeScheme = (url: string): string => url.replace(LINK_PATTERN, '$1$2');
  return z
    .object({
      propertyId: z.string().min(1, 'Choose a property.'),
      platform: z.enum(['airbnb', 'booking_com', 'other']),
      url: defineRequiredTextField('Paste the calendar’s export link.', MAX_URL_LENGTH).regex(
        LINK_PATTERN,
        'A calendar link starts with https:// or webcal://.',
      ),
    })
    .refine(
      ({ propertyId, url }) =>
        !otherLinks.some(
          (link) => link.propertyId === propertyId && removeScheme(link.url) === removeScheme(url),
        ),
      {
        path: ['url'],
        message: 'This property already has this link.',
      },
    );
}

export function createCalendarLinkDraft(id: string): Draft<'calendarLinks'> {
  return {
    id,
    propertyId: '',
    platform: 'airbnb',
    url: '',
    status: 'ok',
    lastSyncAt: null,
    lastError: null,
  };
}
