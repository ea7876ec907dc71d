import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ImportPlan } from '@/domain/imports/importWrites';
import { describeBatch } from '@/domain/imports/labels';
import { groupDigits } from '@/domain/text';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { ImportKind } from '@/lib/api/types';
import type { RootParams, ScreenProps } from '@/navigation/routes';
import { UndoImportButton } from './UndoImportButton';

const LEDGER_TAB: RootParams['Tabs'] = { screen: 'Accounting', params: { view: 'transactions' } };

const DESTINATIONS: Record<ImportKind, { label: string; tab: RootParams['Tabs'] }> = {
  statement: { label: 'See transactions', tab: LEDGER_TAB },
  ledger: { label: 'See transactions', tab: LEDGER_TAB },
  payouts: { label: 'See bookings', tab: { screen: 'Accounting', params: { view: 'bookings' } } },
  properties: { label: 'See your portfolio', tab: { screen: 'Dashboard' } },
};

function UndoAndCloseButton({ batch }: Pick<ImportPlan, 'batch'>) {
  const { goBack } = useNavigation();
  return (
    <UndoImportButton batch={batch} variant="text" label="Undo this import" onUndone={goBack} />
  );
}

function SyncProgress({ writeCount }: { writeCount: number }) {
  const unsentCount = useAppSelector(({ records }) => Math.min(writeCount, records.outbox.length));
  if (unsentCount === 0) return null;
  return (
    <>
      <ProgressBar label="Synced" pct={(1 - unsentCount / writeCount) * 100} />
      <Text variant="caption" color="muted" className="text-center">
        Saved on this phone · {groupDigits(unsentCount)} left to sync
      </Text>
    </>
  );
}

export function SavingStep({ pct }: { pct: number }) {
  return (
    <Screen title="Import" isModal>
      <ScreenScroll>
        <EmptyState icon={FileUp} title="Importing…" message="Keep Deedbook open for a moment.">
          <ProgressBar label="Imported" pct={pct} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export function InterruptedStep({
  batch,
  onResume,
}: Pick<ImportPlan, 'batch'> & { onResume: () => void }) {
  return (
    <Screen title="Import" isModal>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          tone="negative"
          title="Only part of the file is in"
          message="This phone couldn’t save the rest. Free up some space, then carry on."
        >
          <Button label="Import the rest" onPress={onResume} />
          <UndoAndCloseButton batch={batch} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export function ResultStep({ batch, writes }: ImportPlan) {
  const navigation = useNavigation<ScreenProps<'ImportFile'>['navigation']>();
  const { label, tab } = DESTINATIONS[batch.kind];

  return (
    <Screen title="Import" isModal hasStatusBanner>
      <ScreenScroll>
        <EmptyState
          icon={Check}
          tone="positive"
          title={`${describeBatch(batch)} imported`}
          message="You can undo it later from Past imports."
        >
          <SyncProgress writeCount={writes.length} />
        </EmptyState>
        {batch.ownerIds.length > 0 && (
          <Notice
            tone="accent"
            message="Set each new owner’s tax rate to get a tax estimate."
            action={{ label: 'Owners', onPress: () => navigation.navigate('Owners') }}
          />
        )}
        {batch.kind === 'ledger' && batch.propertyIds.length > 0 && (
          <Notice
            tone="accent"
            message="Give each new property its value to see equity and yield."
            action={{
              label: 'Properties',
              onPress: () => navigation.popTo('Tabs', { screen: 'Properties' }),
            }}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button label={label} onPress={() => navigation.popTo('Tabs', tab)} />
        <UndoAndCloseButton batch={batch} />
      </ScreenFooter>
    </Screen>
  );
}
