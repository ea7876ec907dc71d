import { useNavigation } from '@react-navigation/native';
import { PLATFORM_LABELS, STATUS_LABELS } from '@/domain/bookings/labels';
import { formatDate } from '@/domain/dates/formatDate';
import { formatGoalTitle } from '@/domain/goals/labels';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput, formatMoney } from '@/domain/money/formatMoney';
import type { OutboxEntry } from '@/domain/records/writes';
import { joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';

export interface EntrySummary {
  title: string;
  detail: string;
  /** Opens the record's form with the entry's values. */
  openForm?: () => void;
}

/** Describes a queued or rejected write in the member's words. */
export function useEntrySummary(entry: OutboxEntry): EntrySummary {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();

  if (entry.operation === 'updateProfile') return { title: 'Settings', detail: 'Your account' };
  const { collection, record } = entry;
  switch (collection) {
    case 'bookings':
      return {
        title: `${PLATFORM_LABELS[record.platform]} booking`,
        detail: joinDetails(
          formatDate(record.start),
          STATUS_LABELS[record.status],
          record.amount && formatAmountInput(toCents(record.amount)),
        ),
        openForm: () => navigate('BookingForm', { draft: record }),
      };
    case 'calendarLinks':
      return {
        title: 'Calendar link',
        detail: PLATFORM_LABELS[record.platform],
        openForm: () => navigate('CalendarLinkForm', { draft: record }),
      };
    case 'contacts':
      return {
        title: record.name,
        detail: 'Contact',
        openForm: () => navigate('ContactForm', { draft: record }),
      };
    case 'documents':
      return {
        title: record.title,
        detail: 'Document',
        openForm: () => navigate('DocumentForm', { document: record }),
      };
    case 'goals':
      return {
        title: formatGoalTitle(record),
        detail: 'Goal',
        openForm: () => navigate('GoalForm', { draft: record }),
      };
    case 'importBatches':
      return { title: record.fileName, detail: 'Import' };
    case 'inspectionItems':
      return { title: record.item, detail: joinDetails('Inspection', record.room, record.note) };
    case 'inspections':
      return {
        title: 'Inspection',
        detail: joinDetails(formatDate(record.date), record.tenantLabel),
      };
    case 'owners':
      return {
        title: record.name,
        detail: 'Owner',
        openForm: () => navigate('OwnerForm', { draft: record }),
      };
    case 'properties':
      return {
        title: record.name,
        detail: 'Property',
        openForm: () => navigate('PropertyForm', { draft: record }),
      };
    case 'propertyPhotos':
      return { title: 'Property photo', detail: record.caption };
    case 'recurringBills':
      return {
        title: record.payee,
        detail: 'Bill',
        openForm: () => navigate('BillForm', { draft: record }),
      };
    case 'transactions':
      return {
        title: getCategoryLabel(record.category, vocabulary),
        detail: joinDetails(
          formatMoney(toCents(record.amount), record.currency, { showCents: true }),
          formatDate(record.date),
          record.note,
        ),
        openForm: () => navigate('TransactionForm', { draft: record }),
      };
    case 'valueHistories':
      return {
        title: 'Valuation',
        detail: joinDetails(formatAmountInput(toCents(record.value)), formatDate(record.date)),
      };
    case 'vaultTabs':
      return { title: record.name, detail: 'Vault tab' };
  }
}
