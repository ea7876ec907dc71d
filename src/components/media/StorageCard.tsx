import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatFileSize } from '@/domain/media/files';
import { useMediaUsage } from '@/hooks/media/useUploads';

export function StorageCard() {
  const usage = useMediaUsage();
  if (usage === undefined) return <Skeleton heights={[124]} />;
  return (
    <Card>
      <Text variant="heading">
        {usage
          ? `${formatFileSize(usage.usedBytes)} of ${formatFileSize(usage.quotaBytes)} used`
          : 'Connect to see your storage'}
      </Text>
      {usage && (
        <ProgressBar label="Storage used" pct={(usage.usedBytes / usage.quotaBytes) * 100} />
      )}
      <Text variant="caption" color="muted">
        Documents, photos and receipts share this space. A deleted file frees its part after 30
        days.
      </Text>
    </Card>
  );
}
