import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ImportKind } from '@/lib/api/types';

export const IMPORT_ICONS: Record<ImportKind, LucideIcon> = {
  statement: Landmark,
  ledger: FileSpreadsheet,
  payouts: BedDouble,
  properties: Building2,
};
