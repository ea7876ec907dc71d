import { useNavigation } from '@react-navigation/native';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function AccountantPackRow({ ownerId, taxYear }: { ownerId: string; taxYear: number }) {
  const { navigate } = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={FolderArchive}
        title="Accountant pack"
        detail="Summary, transactions and receipts"
        onPress={() => navigate('AccountantPack', { ownerId, taxYear })}
      />
    </ListCard>
  );
}
