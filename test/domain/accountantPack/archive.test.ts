import { strFromU8, strToU8, unzipSync } from 'fflate';
import { writePackArchive, type PackFiles } from '@/domain/accountantPack/archive';
import { listReceiptFiles } from '@/domain/accountantPack/receiptFiles';
import type { Transaction } from '@/lib/api/types';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { buildReportContext } from '@test/support/reportContext';

const STEM = '2027-01-08 ZAR 1250.00 Repairs Oak House';

function listReceipts(fieldsList: Partial<Transaction>[], propertyName = 'Oak House') {
  const property = buildProperty({ name: propertyName });
  const transactions = fieldsList.map((fields, index) =>
    buildTransaction(property, { receiptMediaId: `media-${index}`, ...fields }),
  );
  return listReceiptFiles(transactions, buildReportContext(buildOwner(), property));
}

describe('receipt names', () => {
  function listNames(...parameters: Parameters<typeof listReceipts>) {
    return listReceipts(...parameters).map(({ name }) => name);
  }

  it('starts with the date and the amount', () => {
    expect(listNames([{ amount: '1250', receiptMime: 'application/pdf' }])).toEqual([
      `${STEM}.pdf`,
    ]);
  });

  it('numbers equal names', () => {
    expect(listNames([{}, {}, {}])).toEqual([`${STEM}.jpg`, `${STEM} (2).jpg`, `${STEM} (3).jpg`]);
  });

  it.each([
    ['case', 'Pool', 'POOL'],
    ['the encoding of an accent', 'Caf\u00e9', 'Cafe\u0301'],
  ])('numbers names that differ only in %s', (_difference, first, second) => {
    expect(listNames([{ category: first }, { category: second }])[1]).toMatch(/ \(2\)\.jpg$/);
  });

  it('skips a number that the text of another name already has', () => {
    const fieldsList = ['Pool (2)', 'Pool', 'Pool'].map((category) => ({ category }));
    expect(new Set(listNames(fieldsList, '')).size).toBe(3);
  });

  it.each(['../../Flat 1/2', '..\\C:\\Flat', 'Flat\n"A"?.exe'])(
    'makes no path or extension of the property name %j',
    (propertyName) => {
      expect(listNames([{}], propertyName)[0]).toMatch(/^2027-01-08 ZAR 1250\.00 [\w -]+\.jpg$/);
    },
  );

  it('fits the longest name into 255 bytes', () => {
    const fields = { amount: '99999999999.99', category: '🏠'.repeat(120) };
    expect(Buffer.byteLength(listNames([fields, fields])[1])).toBeLessThanOrEqual(255);
  });
});

describe('archive', () => {
  function buildFiles(overrides: Partial<PackFiles> = {}): PackFiles {
    return {
      summaryPdf: strToU8('%PDF'),
      transactionsCsv: 'date,note\r\n2027-01-08,Café\r\n',
      receipts: listReceipts([{}, {}]),
      loadReceipt: async (mediaId) => strToU8(mediaId),
      ...overrides,
    };
  }

  async function writeAndUnzip(files: PackFiles) {
    const chunks: Uint8Array[] = [];
    const missingReceipts = await writePackArchive(files, (chunk) => chunks.push(chunk));
    const entries = Object.entries(unzipSync(Buffer.concat(chunks)));
    const texts = Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
    return { missingReceipts, texts };
  }

  const loadSecondReceipt = async (mediaId: string) =>
    mediaId === 'media-1' ? strToU8(mediaId) : null;

  it('holds the summary, the transactions and each receipt', async () => {
    expect((await writeAndUnzip(buildFiles())).texts).toEqual({
      'Summary.pdf': '%PDF',
      'Transactions.csv': 'date,note\r\n2027-01-08,Café\r\n',
      [`Receipts/${STEM}.jpg`]: 'media-0',
      [`Receipts/${STEM} (2).jpg`]: 'media-1',
    });
  });

  it('names a receipt that cannot be loaded', async () => {
    const { texts } = await writeAndUnzip(buildFiles({ loadReceipt: loadSecondReceipt }));
    expect(texts['Missing receipts.txt'].split('\r\n').slice(2)).toEqual([`${STEM}.jpg`, '']);
  });

  it('resolves to the receipts that cannot be loaded', async () => {
    const { missingReceipts } = await writeAndUnzip(buildFiles({ loadReceipt: loadSecondReceipt }));
    expect(missingReceipts).toMatchObject([{ mediaId: 'media-0' }]);
  });

  it('writes a receipt before it loads the next', async () => {
    const receiptBytes = new Uint8Array(1000);
    const events: string[] = [];
    async function loadReceipt() {
      events.push('load');
      return receiptBytes;
    }

    await writePackArchive(buildFiles({ loadReceipt }), (chunk) => {
      if (chunk === receiptBytes) events.push('write');
    });

    expect(events).toEqual(['load', 'write', 'load', 'write']);
  });

  it('rejects if a chunk cannot be written', async () => {
    const writeChunk = () => {
      throw new Error('No space left on device');
    };
    await expect(writePackArchive(buildFiles(), writeChunk)).rejects.toThrow('No space');
  });
});
