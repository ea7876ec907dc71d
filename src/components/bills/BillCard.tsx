import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { getCategoryIcon } from '@/components/ledger/categoryIcons';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import {
  describeDueStatus,
  FREQUENCY_LABELS,
  getDueStatus,
  hasBankingDetails,
  type DueStatus,
} from '@/domain/bills/labels';
import type { DueBill } from '@/domain/bills/schedule';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { formatMoney } from '@/domain/money/formatMoney';
import { joinDetails } from '@/domain/text';
import { useIsPending, useRecord } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { BankingButton } from './BankingButton';

const STATUS_TONES: Record<DueStatus, Tone> = {
  overdue: 'negative',
  dueSoon: 'accent',
  later: 'neutral',
  paused: 'neutral',
};

interface BillCardProps {
  dueBill: DueBill;
  onShowDetails: () => void;
  onMarkPaid: () => void;
}

export function BillCard({ dueBill, onShowDetails, onMarkPaid }: BillCardProps) {
  const { bill, property, currency, dueDate, isPaused } = dueBill;
  const { navigate } = useNavigation();
  const today = useToday();
  const owner = useRecord('owners', bill.ownerId);
  const isPending = useIsPending(bill.id);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigate('BillForm', { draft: bill })}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <IconTile icon={getCategoryIcon(bill.category)} tone="neutral" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="bodyMedium" numberOfLines={1} className="min-w-[40%] flex-1">
              {bill.payee}
            </Text>
            <Figure color={isPaused ? 'muted' : 'foreground'}>
              {formatMoney(toCents(bill.amount), currency, { showCents: true })}
            </Figure>
          </View>
          <View className="flex-row items-center gap-2">
            <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
              {joinDetails(FREQUENCY_LABELS[bill.frequency], (property ?? owner)?.name)}
            </Text>
            {isPending && <PendingLabel />}
          </View>
        </View>
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2">
        <Badge
          label={describeDueStatus(dueBill, today)}
          tone={STATUS_TONES[getDueStatus(dueBill, today)]}
        />
        <View className="grow flex-row flex-wrap justify-end gap-2">
          {hasBankingDetails(bill) && <BankingButton bill={bill} onPress={onShowDetails} />}
          {!isPaused && dueDate <= getMaxRecordDate(today) && (
            <Button
              variant="secondary"
              isCompact
              label="Mark paid"
              accessibilityLabel={`Mark paid: ${bill.payee}`}
              onPress={onMarkPaid}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
