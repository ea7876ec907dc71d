import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ListRow } from '@/components/ui/ListRow';
import type { OutboxEntry } from '@/domain/records/writes';
import { useEntrySummary } from '@/hooks/sync/useEntrySummary';

export function EntryRow({ entry }: { entry: OutboxEntry }) {
  const { title, detail } = useEntrySummary(entry);
  const isDelete = entry.operation === 'delete';
  return (
    <ListRow
      icon={isDelete ? Trash2 : Pencil}
      tone="neutral"
      title={isDelete ? `Delete ${title}` : title}
      detail={detail}
    />
  );
}
