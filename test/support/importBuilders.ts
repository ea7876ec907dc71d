import { randomUUID } from 'node:crypto';
import { COUNTRIES } from '@/constants/countries';
import { planImport } from '@/domain/imports/importWrites';
import type { ImportContext, ImportReview } from '@/domain/imports/types';
import type { RecordWrite } from '@/domain/records/writes';
import type {
  CollectionName,
  ImportPreview,
  PayoutBooking,
  PropertyRow,
  StatementColumns,
  StatementRow,
  SyncedRecord,
  Transaction,
} from '@/lib/api/types';
import { EMPTY_MONTH_INDEX, updateMonthIndex } from '@/store/monthIndex';
import { buildProfile, NOW_MS, SYNC_FIELDS, TODAY } from './builders';

export function buildImportContext({
  transactions = [],
  ...fields
}: Partial<ImportContext> & { transactions?: Transaction[] } = {}): ImportContext {
  return {
    profile: buildProfile(),
    country: COUNTRIES.ZA,
    nowMs: NOW_MS,
    today: TODAY,
    owners: [],
    properties: [],
    bookings: [],
    transactionsByMonth: updateMonthIndex(EMPTY_MONTH_INDEX, { all: transactions })
      .transactionsByMonth,
    hasTransaction: (id) => transactions.some((transaction) => transaction.id === id),
    generateId: randomUUID,
    ...fields,
  };
}

export function buildRow(
  date: string,
  amount: string,
  description: string,
  fields: Partial<StatementRow> = {},
): StatementRow {
  const names = { propertyName: '', ownerName: '', category: '' };
  return { line: 2, date, amount, description, isFee: false, currency: null, ...names, ...fields };
}

export function buildStay(fields: Partial<PayoutBooking> = {}): PayoutBooking {
  return {
    reference: 'HM0001',
    platform: 'airbnb',
    listing: 'Sunny loft with a view',
    start: '2026-11-06',
    nights: 3,
    amount: '4000.00',
    platformFee: '620.00',
    currency: 'ZAR',
    ...fields,
  };
}

export function buildPropertyRow(fields: Partial<PropertyRow> = {}): PropertyRow {
  return {
    name: 'Oak House',
    type: '',
    ownerName: 'Trust A',
    rentalType: '',
    currency: null,
    purchaseDate: null,
    purchasePrice: '0.00',
    currentValue: '2000000.00',
    bondBalance: '0.00',
    bondRatePct: null,
    bondTermMonths: null,
    monthlyRent: '0.00',
    monthlyCosts: '0.00',
    ...fields,
  };
}

export const STATEMENT_COLUMNS: StatementColumns = {
  date: 0,
  description: [1],
  amount: 2,
  debit: null,
  credit: null,
  fee: null,
  direction: null,
  balance: null,
  status: null,
  currency: null,
  propertyName: null,
  ownerName: null,
  category: null,
};

export function buildPreview(fields: Partial<ImportPreview> = {}): ImportPreview {
  return {
    kind: 'statement',
    mapping: {
      sheetName: null,
      columns: STATEMENT_COLUMNS,
      dateOrder: null,
      decimalMark: 'point',
      isInverted: false,
      grossSource: null,
    },
    question: null,
    sheetNames: [],
    fileColumns: ['Date', 'Details', 'Value'].map((name) => ({ name, sample: '' })),
    unreadColumnNames: [],
    rows: [],
    bookings: [],
    adjustments: [],
    properties: [],
    skipped: [],
    ...fields,
  };
}

export function planReview(review: ImportReview, context: ImportContext) {
  return planImport(review, { fileName: 'file.csv', kind: 'statement' }, context);
}

export function listWrittenRecords<Name extends CollectionName>(
  writes: readonly RecordWrite[],
  collection: Name,
) {
  return writes
    .filter((write) => write.collection === collection)
    .map(({ record }) => ({ ...SYNC_FIELDS, ...record })) as SyncedRecord<Name>[];
}
