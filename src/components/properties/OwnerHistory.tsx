import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/domain/dates/formatDate';
import { useRecordsById } from '@/hooks/records/useRecords';
import type { Property } from '@/lib/api/types';

export function OwnerHistory({ property }: { property: Property }) {
  const ownersById = useRecordsById('owners');
  if (property.ownerTransfers.length === 0) return null;
  return (
    <Section title="Earlier owners">
      <ListCard>
        {property.ownerTransfers.map(({ date, previousOwnerId }) => (
          <ListRow
            key={date}
            icon={ArrowRightLeft}
            tone="neutral"
            title={ownersById.get(previousOwnerId)?.name ?? 'Earlier owner'}
            detail={`Transferred on ${formatDate(date)}`}
          />
        ))}
      </ListCard>
    </Section>
  );
}
