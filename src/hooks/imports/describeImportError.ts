import { isAxiosError } from 'axios';
import { describeRequestError, getResponseStatus, isPermanentRefusal } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

export interface ImportFailure {
  message: string;
  canRetry: boolean;
}

export const MAX_IMPORT_BYTES = 10 * 1024 ** 2;

export const FILE_TOO_LARGE: ImportFailure = {
  message: 'It’s larger than 10 MB. Export a shorter period.',
  canRetry: false,
};

const FILE_ERROR_MESSAGES: Record<string, string | undefined> = {
  missing_column: 'A payout file needs each stay’s amount and its check-out date or nights.',
  no_rows: 'It has no rows to import. Check the period that you exported.',
  too_many_columns: 'It has more than 100 columns. Remove the ones that you don’t need.',
  too_many_records: 'It has more than 2,000 stays or properties. Split it into smaller files.',
  too_many_rows: 'It has more than 50,000 rows. Export a shorter period.',
  unpacked_too_large: 'The workbook holds more than 40 MB of data. Save the sheet as CSV.',
  unreadable_file: 'It looks damaged or cut short. Download it again.',
  unsupported_format: 'Export it as CSV or Excel (.xlsx), without a password.',
};

export function describeImportError(error: unknown): ImportFailure {
  const status = getResponseStatus(error);
  if (status === 413) return FILE_TOO_LARGE;
  if (status === 402) return { message: 'Importing needs a subscription.', canRetry: false };
  const errorType =
    isAxiosError<Schemas['FieldErrorResponse']>(error) && status === 422
      ? error.response?.data.detail[0].type
      : undefined;
  return {
    message: FILE_ERROR_MESSAGES[errorType ?? ''] ?? describeRequestError(error),
    canRetry: !isPermanentRefusal(error),
  };
}
