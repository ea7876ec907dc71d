import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { calculateProgress, getInspectionTitle } from '@/domain/inspections/checklist';
import { joinDetails } from '@/domain/text';
import type { AttentionItem } from '@/hooks/dashboard/attentionItem';
import { useAppSelector, useRecordsById } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectItemsByInspection } from '@/store/inspectionSelectors';
import { useInspections } from './useInspections';

/** An inspection that is prepared for a later date needs no attention yet. */
export function useInspectionAttentionItems(): AttentionItem[] {
  const { navigate } = useNavigation();
  const today = useToday();
  const propertiesById = useRecordsById('properties');
  const itemsByInspection = useAppSelector(selectItemsByInspection);

  return useInspections()
    .filter(({ status, date }) => status === 'draft' && date <= today)
    .map(({ id, kind, propertyId }) => ({
      key: id,
      title: `Finish the ${getInspectionTitle({ kind }).toLowerCase()}`,
      detail: joinDetails(
        propertiesById.get(propertyId)?.name,
        `${calculateProgress(itemsByInspection.get(id) ?? []).label} checked`,
      ),
      icon: ClipboardList,
      tone: 'primary',
      onPress: () => navigate('Inspection', { inspectionId: id }),
    }));
}
