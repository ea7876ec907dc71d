import { COUNTRIES } from '@/constants/countries';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import type { ReportContext } from '@/domain/reports/reportContext';
import type { Owner, Property, Transaction } from '@/lib/api/types';
import { EMPTY_MONTH_INDEX, updateMonthIndex } from '@/store/monthIndex';
import { TODAY } from './builders';

export function indexById<Item extends { id: string }>(...items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function indexByMonth(transactions: Transaction[]): TransactionsByMonth {
  return updateMonthIndex(EMPTY_MONTH_INDEX, { all: transactions }).transactionsByMonth;
}

export function buildReportContext(owner: Owner, property: Property): ReportContext {
  return {
    ownersById: indexById(owner),
    propertiesById: indexById(property),
    country: COUNTRIES.ZA,
    today: TODAY,
  };
}
