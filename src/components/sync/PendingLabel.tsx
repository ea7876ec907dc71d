import { Text } from '@/components/ui/Text';

export function PendingLabel() {
  return (
    <Text variant="label" color="accent-text">
      Waiting to sync
    </Text>
  );
}
