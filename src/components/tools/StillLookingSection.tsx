import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';

/** The calculators that are useful before the first purchase. */
export function StillLookingSection() {
  const { navigate } = useNavigation();
  const { transferDuty } = useCountry().vocabulary;
  return (
    <Section title="Still looking?">
      <ListCard>
        <ListRow
          icon={Scale}
          title="Check a deal"
          detail="Cash flow and yield before you offer"
          onPress={() => navigate('BuyToLet')}
        />
        <ListRow
          icon={ReceiptText}
          title="Estimate purchase costs"
          detail={
            transferDuty ? `${capitalizeText(transferDuty)} and fees` : 'Legal and other fees'
          }
          onPress={() => navigate('PurchaseCosts')}
        />
      </ListCard>
    </Section>
  );
}
