import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getCategoryIcon } from '@/components/ledger/categoryIcons';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { AmountRow } from '@/components/ui/AmountRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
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
      <View className="-my-3">
        <AmountRow
          icon={getCategoryIcon(bill.category)}
          tone="neutral"
          title={bill.payee}
          detail={joinDetails(FREQUENCY_LABELS[bill.frequency], (property ?? owner)?.name)}
          amount={
            <Figure color={isPaused ? 'muted' : 'foreground'}>
              {formatMoney(toCents(bill.amount), currency, { showCents: true })}
            </Figure>
          }
          onPress={() => navigate('BillForm', { draft: bill })}
        >
          {isPending && <PendingLabel />}
        </AmountRow>
      </View>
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
