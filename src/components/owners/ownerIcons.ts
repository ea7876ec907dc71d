import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { Owner } from '@/lib/api/types';

export const OWNER_ICONS: Record<Owner['kind'], LucideIcon> = {
  person: User,
  company: Briefcase,
  trust: ShieldCheck,
};
