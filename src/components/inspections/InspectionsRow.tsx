import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/dates/formatDate';
import { KIND_LABELS } from '@/domain/inspections/checklist';
import { useInspections } from '@/hooks/inspections/useInspections';
import type { Inspection } from '@/lib/api/types';

function describeInspections(inspections: readonly Inspection[]): string {
  const draftCount = inspections.filter(({ status }) => status === 'draft').length;
  if (draftCount > 0) return `${draftCount} in progress`;
  const latest = inspections.at(0);
  return latest
    ? `${KIND_LABELS[latest.kind]}, ${formatDate(latest.date)}`
    : 'Move-in and move-out checklists';
}

/** Links to all inspections, or to one property's. */
export function InspectionsRow({ propertyId }: { propertyId?: string }) {
  const { navigate } = useNavigation();
  const inspections = useInspections(propertyId);
  return (
    <ListRow
      icon={ClipboardCheck}
      title="Inspections"
      detail={describeInspections(inspections)}
      onPress={() => navigate('Inspections', { propertyId })}
    />
  );
}
