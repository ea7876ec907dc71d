import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatDateRange } from '@/domain/dates/formatDate';
import { MAX_REPORT_ROW_COUNT } from '@/domain/reports/ledgerReport';
import { formatCount, groupDigits, joinDetails } from '@/domain/text';
import type { LedgerState } from '@/hooks/ledger/useLedger';
import { useLedgerExport } from '@/hooks/ledger/useLedgerExport';

export function ExportSheet({ state, onClose }: { state: LedgerState; onClose: () => void }) {
  const { description, range, sharePdf, shareCsv, isCreatingPdf, isCreatingCsv } =
    useLedgerExport(state);
  const { transactionCount } = state.ledger;
  const fitsPdf = transactionCount <= MAX_REPORT_ROW_COUNT;

  return (
    <Sheet title={`Export ${formatCount(transactionCount, 'transaction')}`} onClose={onClose}>
      <Text color="muted">
        {joinDetails(formatDateRange(range), description, state.filter.currency)}
      </Text>
      <View>
        <ListRow
          icon={FileText}
          tone={fitsPdf ? 'primary' : 'neutral'}
          title="PDF report"
          detail={
            fitsPdf
              ? 'With totals, ready to print or send'
              : `Holds up to ${groupDigits(MAX_REPORT_ROW_COUNT)} transactions. Narrow the filters or choose CSV.`
          }
          isLoading={isCreatingPdf}
          onPress={fitsPdf ? sharePdf : undefined}
        />
        <Divider />
        <ListRow
          icon={FileSpreadsheet}
          title="CSV spreadsheet"
          detail="For Excel or your accountant’s software"
          isLoading={isCreatingCsv}
          onPress={shareCsv}
        />
      </View>
    </Sheet>
  );
}
