import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/ui/ListRow';
import { useAssignableOwners } from '@/hooks/owners/useOwners';
import { OWNER_ICONS } from './ownerIcons';

const NAMED_OWNER_COUNT = 2;

export function OwnersMenuRow() {
  const { navigate } = useNavigation();
  const owners = useAssignableOwners();
  const names = owners
    .slice(0, NAMED_OWNER_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const otherCount = owners.length - NAMED_OWNER_COUNT;
  const detail =
    otherCount > 0 ? `${names} and ${otherCount} more` : names || 'People, companies and trusts';

  return (
    <ListRow
      icon={OWNER_ICONS.trust}
      title="Owners"
      detail={detail}
      onPress={() => navigate('Owners')}
    />
  );
}
