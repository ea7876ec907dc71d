import { JPEG_MIME, PDF_MIME, type MediaFile } from '@/domain/media/files';
import type { Transaction } from '@/lib/api/types';

type ReceiptFields = Pick<Transaction, 'receiptMediaId' | 'receiptMime'>;

export interface Receipt {
  mediaId: string;
  mime: NonNullable<Transaction['receiptMime']>;
  /** Set for a receipt that was added in the open form. Saving the form queues its upload. */
  newFile?: MediaFile;
}

export const RECEIPT_EXTENSIONS: Record<Receipt['mime'], string> = {
  [JPEG_MIME]: 'jpg',
  [PDF_MIME]: 'pdf',
};

export function createReceipt(file: MediaFile): Receipt {
  return {
    mediaId: file.mediaId,
    mime: file.mime === PDF_MIME ? PDF_MIME : JPEG_MIME,
    newFile: file,
  };
}

export function getReceipt({ receiptMediaId, receiptMime }: ReceiptFields): Receipt | null {
  return receiptMediaId ? { mediaId: receiptMediaId, mime: receiptMime ?? JPEG_MIME } : null;
}

export function toReceiptFields(receipt: Receipt | null): ReceiptFields {
  return { receiptMediaId: receipt?.mediaId ?? null, receiptMime: receipt?.mime ?? null };
}
