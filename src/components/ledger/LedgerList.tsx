import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ScreenList } from '@/components/layout/ScreenContent';
import { ListCardSlice } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { formatMonth } from '@/domain/dates/formatDate';
import { isLedgerMonth, listLedgerItems, type LedgerMonth } from '@/domain/ledger/ledger';
import { formatMoney } from '@/domain/money/formatMoney';
import type { LedgerState } from '@/hooks/ledger/useLedger';
import { useToday } from '@/hooks/useToday';
import type { Currency } from '@/lib/api/types';
import { CurrencySwitch } from './CurrencySwitch';
import { LedgerEmptyState } from './LedgerEmptyState';
import { LedgerFilters } from './LedgerFilters';
import { LedgerSummaryCard } from './LedgerSummaryCard';
import { TransactionRow } from './TransactionRow';

function MonthHeader({
  month,
  currency,
  isFirst,
}: {
  month: LedgerMonth;
  currency: Currency;
  isFirst: boolean;
}) {
  return (
    <View
      className={`flex-row items-center justify-between gap-3 pb-2.5 ${isFirst ? 'pt-1' : 'pt-5'}`}
    >
      <Text variant="captionMedium" color="muted" role="heading">
        {formatMonth(month.month)}
      </Text>
      <Figure variant="captionMedium" color="muted">
        {formatMoney(month.netCents, currency, { showPlus: true })}
      </Figure>
    </View>
  );
}

/** The filters, the summary, children and the transactions by month. */
export function LedgerList({ children, ...state }: PropsWithChildren<LedgerState>) {
  const { ledger, filter, isLoaded, hasTransactions } = state;
  const today = useToday();
  const items = useMemo(() => (isLoaded ? listLedgerItems(ledger) : []), [isLoaded, ledger]);

  return (
    <>
      {isLoaded && hasTransactions && <LedgerFilters {...state} />}
      <ScreenList
        header={
          isLoaded &&
          hasTransactions && (
            <>
              {!filter.propertyId && <CurrencySwitch />}
              <LedgerSummaryCard ledger={ledger} filter={filter} />
              {children}
            </>
          )
        }
        data={items}
        keyExtractor={(item) => (isLedgerMonth(item) ? item.month : item.id)}
        getItemType={(item) => (isLedgerMonth(item) ? 'month' : 'transaction')}
        renderItem={({ item, index }) =>
          isLedgerMonth(item) ? (
            <MonthHeader month={item} currency={filter.currency} isFirst={index === 0} />
          ) : (
            <ListCardSlice
              isFirst={isLedgerMonth(items[index - 1])}
              isLast={index === items.length - 1 || isLedgerMonth(items[index + 1])}
            >
              <TransactionRow transaction={item} isToday={item.date === today} />
            </ListCardSlice>
          )
        }
        ListEmptyComponent={<LedgerEmptyState {...state} />}
      />
    </>
  );
}
