import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useUploads } from '@/hooks/media/useUploads';

export function UploadsRow() {
  const { navigate } = useNavigation();
  const uploadCount = useUploads().length;
  return (
    <ListRow
      icon={HardDrive}
      tone={uploadCount > 0 ? 'accent' : 'primary'}
      title="Uploads and storage"
      detail={
        uploadCount > 0
          ? `${formatCount(uploadCount, 'file')} only on this phone`
          : 'Every file is in your account'
      }
      onPress={() => navigate('Uploads')}
    />
  );
}
