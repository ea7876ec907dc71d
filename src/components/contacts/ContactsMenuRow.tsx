import { useNavigation } from '@react-navigation/native';
import ContactRound from 'lucide-react-native/icons/contact-round';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useRecords } from '@/hooks/records/useRecords';

export function ContactsMenuRow() {
  const { navigate } = useNavigation();
  const contactCount = useRecords('contacts').length;
  return (
    <ListRow
      icon={ContactRound}
      title="Contacts"
      detail={
        contactCount > 0 ? formatCount(contactCount, 'contact') : 'Tenants, agents and tradespeople'
      }
      onPress={() => navigate('Contacts')}
    />
  );
}
