import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { A4 } from '@/domain/reports/paper';
import { devicePrinting } from '@/lib/services/printing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///report.pdf' })),
}));

async function getPrintOptions() {
  await devicePrinting.createPdf({ html: '<head></head>', paperSize: A4 });
  return jest.mocked(printToFileAsync).mock.lastCall![0]!;
}

it("prints on the report's paper", async () => {
  expect(await getPrintOptions()).toMatchObject({ width: 595, height: 842 });
});

it("sets the margins through the platform's mechanism only", async () => {
  const { html, margins } = await getPrintOptions();
  expect(margins !== undefined).toBe(Platform.OS === 'ios');
  expect(html?.includes('@page')).toBe(Platform.OS === 'android');
});
