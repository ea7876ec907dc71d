import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';

interface CalculatorTileProps {
  route: 'BondCalculator' | 'BuyToLet' | 'Growth' | 'PurchaseCosts';
  icon: LucideIcon;
  title: string;
  detail: string;
}

function CalculatorTile({ route, icon, title, detail }: CalculatorTileProps) {
  const { navigate } = useNavigation();
  return (
    <Card className="flex-1" onPress={() => navigate(route)}>
      <IconTile icon={icon} />
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function CalculatorGrid() {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();
  return (
    <Section title="Calculators">
      <View className="flex-row gap-3">
        <CalculatorTile
          route="BondCalculator"
          icon={Landmark}
          title={capitalizeText(vocabulary.bond)}
          detail="Pay it off sooner"
        />
        <CalculatorTile route="BuyToLet" icon={Scale} title="Buy-to-let" detail="Compare deals" />
      </View>
      <View className="flex-row gap-3">
        <CalculatorTile
          route="PurchaseCosts"
          icon={ReceiptText}
          title="Purchase costs"
          detail="Taxes and fees"
        />
        <CalculatorTile
          route="Growth"
          icon={TrendingUp}
          title="Growth"
          detail="Value in years ahead"
        />
      </View>
      <ListCard>
        <ListRow
          icon={Gauge}
          tone="accent"
          title="Stress test"
          detail="If rates rise or tenants leave"
          onPress={() => navigate('StressTest')}
        />
      </ListCard>
    </Section>
  );
}
