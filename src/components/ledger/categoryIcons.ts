import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hammer from 'lucide-react-native/icons/hammer';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

const CATEGORY_ICONS = new Map<string, LucideIcon>(
  Object.entries({
    rent: House,
    short_stay: BedDouble,
    recoveries: HandCoins,
    repairs: Wrench,
    levies: Building2,
    rates: ReceiptText,
    insurance: Umbrella,
    bond_interest: Landmark,
    utilities: Zap,
    agent_fees: Briefcase,
    cleaning: SprayCan,
    platform_fees: Percent,
    professional_fees: Briefcase,
    advertising: Megaphone,
    bank_charges: CreditCard,
    running_costs: Repeat,
    improvements: Hammer,
    purchase_costs: KeyRound,
    bond_capital: Landmark,
    tenant_deposit: HandCoins,
    sale_proceeds: KeyRound,
  }),
);

export function getCategoryIcon(category: string): LucideIcon {
  return CATEGORY_ICONS.get(category) ?? Tag;
}
