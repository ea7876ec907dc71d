import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { formatCount } from '@/domain/text';
import type { AttentionItem } from '@/hooks/dashboard/attentionItem';
import { useUploads } from './useUploads';

export function useUploadAttentionItems(): AttentionItem[] {
  const { navigate } = useNavigation();
  const refusedUploads = useUploads().filter(({ refusal }) => refusal);
  if (refusedUploads.length === 0) return [];
  return [
    {
      key: 'uploads',
      title: `${formatCount(refusedUploads.length, 'file')} not uploaded`,
      detail: refusedUploads.map(({ name }) => name).join(', '),
      icon: CloudAlert,
      tone: 'negative',
      onPress: () => navigate('Uploads'),
    },
  ];
}
