import type { LucideIcon } from 'lucide-react-native';

/** A row of the Dashboard's "Needs attention" list. */
export interface AttentionItem {
  key: string;
  title: string;
  detail?: string;
  icon: LucideIcon;
  /** negative is for what is overdue or has failed; such items are listed first. */
  tone: 'negative' | 'accent' | 'primary';
  onPress: () => void;
}
