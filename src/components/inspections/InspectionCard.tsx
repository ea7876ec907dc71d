import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { sumBy } from '@/domain/arrays';
import { formatDate } from '@/domain/dates/formatDate';
import { isWorse, KIND_LABELS } from '@/domain/inspections/checklist';
import { formatCount, joinDetails } from '@/domain/text';
import { useInspectionItems } from '@/hooks/inspections/useInspections';
import { useRecord } from '@/hooks/records/useRecords';
import type { Inspection } from '@/lib/api/types';
import { InspectionProgress } from './InspectionProgress';

export const InspectionCard = memo(function InspectionCard({
  inspection,
}: {
  inspection: Inspection;
}) {
  const { navigate } = useNavigation();
  const { id, date, kind, status, tenantLabel } = inspection;
  const property = useRecord('properties', inspection.propertyId);
  const items = useInspectionItems(id);
  const photoCount = sumBy(items, ({ photoIds }) => photoIds.length);
  const worseCount = items.filter(isWorse).length;

  return (
    <Card onPress={() => navigate('Inspection', { inspectionId: id })}>
      <View className="-my-3">
        <ListRow
          icon={kind === 'move_in' ? LogIn : LogOut}
          tone={kind === 'move_in' ? 'primary' : 'accent'}
          title={joinDetails(KIND_LABELS[kind], property?.name)}
          detail={joinDetails(formatDate(date), tenantLabel)}
        />
      </View>
      {status === 'draft' ? (
        <InspectionProgress caption="In progress" items={items} />
      ) : (
        <View className="flex-row flex-wrap gap-1.5">
          <Badge tone="positive" icon={Lock} label="Completed" />
          {photoCount > 0 && <Badge icon={Camera} label={formatCount(photoCount, 'photo')} />}
          {worseCount > 0 && (
            <Badge tone="negative" icon={TrendingDown} label={`${worseCount} worse`} />
          )}
        </View>
      )}
    </Card>
  );
});
