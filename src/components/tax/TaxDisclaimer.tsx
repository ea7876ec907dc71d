import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { TAX_DISCLAIMER } from '@/domain/tax/ownerSummary';

/** Sits outside a screen's scroll view, so that no tax figure is ever seen without it. */
export function TaxDisclaimer({ bottomInset = 0 }: { bottomInset?: number }) {
  return (
    <View className="bg-accent-soft px-1" style={{ paddingBottom: bottomInset }}>
      <Notice tone="accent" message={TAX_DISCLAIMER} />
    </View>
  );
}
