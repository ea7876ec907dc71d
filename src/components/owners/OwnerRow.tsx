import { useNavigation } from '@react-navigation/native';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { isHeld } from '@/domain/portfolio/figures';
import { OWNER_KIND_LABELS } from '@/domain/portfolio/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { useRecords } from '@/hooks/records/useRecords';
import type { Owner } from '@/lib/api/types';
import { OWNER_ICONS } from './ownerIcons';

export function OwnerRow({ owner }: { owner: Owner }) {
  const { navigate } = useNavigation();
  const properties = useRecords('properties').filter(
    (property) => property.ownerId === owner.id && isHeld(property),
  );

  return (
    <ListRow
      icon={OWNER_ICONS[owner.kind]}
      tone={owner.archived ? 'neutral' : 'primary'}
      title={owner.name}
      detail={joinDetails(
        OWNER_KIND_LABELS[owner.kind],
        `${Number(owner.taxRatePct)}% tax`,
        formatCount(properties.length, 'property', 'properties'),
      )}
      trailing={owner.archived ? <Badge label="Archived" /> : undefined}
      onPress={() => navigate('OwnerForm', { draft: owner })}
    />
  );
}
