import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import { View } from 'react-native';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import type { OwnerSummary } from '@/domain/tax/ownerSummary';
import { useCountry } from '@/hooks/account/useProfile';
import { useMissingInterest } from '@/hooks/tax/useTaxSummaries';

function Reminder(props: NoticeProps) {
  return (
    <View className="pb-4">
      <Notice tone="primary" {...props} />
    </View>
  );
}

export function TaxRateReminder({ summary: { owner, netCents } }: { summary: OwnerSummary }) {
  const { navigate } = useNavigation();
  if (netCents <= 0 || Number(owner.taxRatePct) > 0) return null;
  return (
    <Reminder
      icon={Percent}
      message="This owner’s tax rate is 0%"
      action={{ label: 'Change', onPress: () => navigate('OwnerForm', { draft: owner }) }}
    />
  );
}

/** Opens the interest form for one property, and calls onReview for several. */
export function InterestReminder({
  summary,
  onReview,
}: {
  summary: OwnerSummary;
  onReview: () => void;
}) {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();
  const missingInterest = useMissingInterest(summary);
  if (missingInterest.length === 0) return null;

  const [{ property, months }] = missingInterest;
  const openForm = (): void => navigate('BondInterestForm', { propertyId: property.id, months });
  return (
    <Reminder
      icon={Landmark}
      message={`Some ${vocabulary.bond} interest is missing`}
      action={
        missingInterest.length === 1
          ? { label: 'Add it', onPress: openForm }
          : { label: 'Review', onPress: onReview }
      }
    />
  );
}
