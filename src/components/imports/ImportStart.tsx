import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toOptions } from '@/domain/forms/fields';
import { buildPropertyTemplate } from '@/domain/imports/propertyReview';
import { useCountry } from '@/hooks/account/useProfile';
import { usePickImportFile } from '@/hooks/imports/usePickImportFile';
import { useExport } from '@/hooks/reports/useExport';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import type { ImportTopic } from '@/navigation/routes';
import { IMPORT_ICONS } from './importIcons';

const TOPIC_OPTIONS = toOptions<ImportTopic>({
  statement: 'Statement',
  payouts: 'Payouts',
  properties: 'Properties',
});

const TOPIC_TEXTS: Record<ImportTopic, { title: string; message: string }> = {
  statement: {
    title: 'Bring in a bank statement',
    message:
      'Download it from your bank as CSV or Excel. Your own spreadsheet or a Deedbook export works too. You check every row first.',
  },
  payouts: {
    title: 'Fill in what your stays earned',
    message:
      'Export your earnings from Airbnb, or a payout statement from Booking.com, as CSV. Each stay gets its amount and fee.',
  },
  properties: {
    title: 'Add all your properties at once',
    message:
      'Use a CSV or Excel sheet with one property a row. A name and a value are enough; the template has the other columns.',
  },
};

/** The topic only chooses the guidance. The server recognises a file of any kind. */
export function ImportStart({ initialTopic }: { initialTopic: ImportTopic }) {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();
  const { isExporting, exportCsv } = useExport();
  const isOnline = useIsOnline();
  const pickFile = usePickImportFile((file) => navigate('ImportFile', { file }));
  const [topic, setTopic] = useState(initialTopic);

  return (
    <>
      {!isOnline && <Notice icon={CloudOff} message="You’re offline. Connect to import a file." />}
      <SegmentedControl label="File" options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
      <EmptyState icon={IMPORT_ICONS[topic]} {...TOPIC_TEXTS[topic]}>
        <Button icon={FileUp} label="Choose a file" isDisabled={!isOnline} onPress={pickFile} />
        {topic === 'properties' && (
          <Button
            variant="secondary"
            icon={Share}
            label="Share the template"
            isLoading={isExporting}
            onPress={() =>
              exportCsv('Properties template', () => buildPropertyTemplate(vocabulary))
            }
          />
        )}
      </EmptyState>
    </>
  );
}
