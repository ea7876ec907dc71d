import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { SummaryCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AccountantPack } from '@/domain/accountantPack/pack';
import { formatDateRange } from '@/domain/dates/formatDate';
import { formatCount, joinWithAnd } from '@/domain/text';

function ContentRow({ icon, label, format }: { icon: LucideIcon; label: string; format: string }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} color="summary-line" size={18} />
      <Text variant="bodyMedium" color="on-summary" className="flex-1">
        {label}
      </Text>
      <Text variant="label" color="summary-muted">
        {format}
      </Text>
    </View>
  );
}

export function PackSummaryCard({ pack }: { pack: AccountantPack }) {
  const { owner, range, summaries, transactions, receiptCount } = pack;
  const currencies = summaries.map(({ currency }) => currency);

  return (
    <SummaryCard>
      <Text variant="caption" color="summary-muted">
        {formatDateRange(range)}
      </Text>
      <Text variant="title" color="on-summary" numberOfLines={2}>
        {owner.name}
      </Text>
      <View className="mt-3 gap-2.5 border-t border-summary-inset pt-4">
        <ContentRow
          icon={FileText}
          label={
            currencies.length > 1 ? `Summary in ${joinWithAnd(currencies)}` : 'Tax-year summary'
          }
          format="PDF"
        />
        <ContentRow
          icon={FileSpreadsheet}
          label={formatCount(transactions.length, 'transaction')}
          format="CSV"
        />
        <ContentRow
          icon={Paperclip}
          label={formatCount(receiptCount, 'receipt')}
          format="JPG, PDF"
        />
      </View>
    </SummaryCard>
  );
}
