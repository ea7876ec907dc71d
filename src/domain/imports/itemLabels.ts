import type { Vocabulary } from '@/constants/countries';
import { formatStayDates } from '@/domain/bookings/labels';
import { getYear, type IsoDate } from '@/domain/dates/calendar';
import { formatDate, formatDayAndMonth } from '@/domain/dates/formatDate';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { getPropertyTypeLabels, RENTAL_TYPE_LABELS } from '@/domain/portfolio/labels';
import { joinDetails } from '@/domain/text';
import { getStayEnd } from './stayMatching';
import type { ImportItem } from './types';

export function describeItem(
  item: ImportItem,
  assigneeName: string | undefined,
  vocabulary: Vocabulary,
  today: IsoDate,
): { title: string; detail: string } {
  switch (item.type) {
    case 'transaction': {
      const category = getCategoryLabel(item.category, vocabulary);
      const formatItemDate = getYear(item.date) === getYear(today) ? formatDayAndMonth : formatDate;
      return {
        title: item.title || category || 'No description',
        detail: joinDetails(formatItemDate(item.date), assigneeName, item.title && category),
      };
    }
    case 'stay': {
      const dates = formatStayDates({ start: item.stay.start, end: getStayEnd(item.stay) }, today);
      return { title: item.title, detail: joinDetails(dates, assigneeName) };
    }
    case 'property': {
      const { type, rentalType } = item.property;
      const typeLabel = getPropertyTypeLabels(vocabulary)[type];
      return {
        title: item.title,
        detail: joinDetails(typeLabel, RENTAL_TYPE_LABELS[rentalType], assigneeName),
      };
    }
  }
}

/** Returns null if item has what its record needs. */
export function describeMissingDetails(item: ImportItem): string | null {
  const needsCategory = item.type === 'transaction' && item.category === '';
  if (item.ownerId !== '') return needsCategory ? 'Choose a category' : null;
  if (item.type === 'property') return 'Choose an owner';
  return needsCategory ? 'Choose a property and category' : 'Choose a property';
}
