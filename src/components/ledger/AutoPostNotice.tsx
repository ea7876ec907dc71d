import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/Notice';
import { getMonth } from '@/domain/dates/calendar';
import { getMonthName } from '@/domain/dates/formatDate';
import { toCents } from '@/domain/money/cents';
import { formatMoney } from '@/domain/money/formatMoney';
import type { TransactionEditor } from '@/hooks/ledger/useTransactionForm';
import { useAppSelector } from '@/hooks/records/useRecords';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

/** Explains an auto-posted transaction, or warns that the form's values would repeat one. */
export function AutoPostNotice({ form: { control }, draft }: TransactionEditor) {
  const [propertyId, category, date] = useWatch({
    control,
    name: ['propertyId', 'category', 'date'],
  });
  const posted = useAppSelector(selectTransactionsByMonth)
    .get(getMonth(date))
    ?.find(
      (row) =>
        row.source === 'auto_monthly' && row.propertyId === propertyId && row.category === category,
    );

  if (draft.source === 'auto_monthly')
    return (
      <Notice
        icon={Repeat}
        message="Posted from the property’s monthly figures. A change here is for this month only."
      />
    );
  if (!posted) return null;
  return (
    <Notice
      tone="accent"
      icon={TriangleAlert}
      message={`${formatMoney(toCents(posted.amount), posted.currency)} was already posted automatically for ${getMonthName(date)}. If this is the same money, edit that transaction instead.`}
    />
  );
}
