import { Text } from '@/components/ui/Text';

export function EstimateNote() {
  return (
    <Text variant="caption" color="muted" className="text-center">
      An estimate. Check it with a qualified local professional.
    </Text>
  );
}
