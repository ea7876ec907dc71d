import { useNavigation } from '@react-navigation/native';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useDocuments } from '@/hooks/vault/useVault';

/** Links to the whole vault, or to one property's documents. */
export function VaultRow({ propertyId }: { propertyId?: string }) {
  const { navigate } = useNavigation();
  const documentCount = useDocuments(propertyId).length;
  return (
    <ListRow
      icon={FolderLock}
      title={propertyId ? 'Documents' : 'Vault'}
      detail={
        documentCount > 0
          ? formatCount(documentCount, propertyId ? 'file' : 'document')
          : 'Leases, deeds and certificates'
      }
      onPress={() => navigate('Vault', { propertyId })}
    />
  );
}
