import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useDisclosure } from '@/hooks/useDisclosure';

/** Keeps rarely used fields behind a button, unless one of them is already in use. */
export function MoreOptions({ isInUse, children }: { isInUse: boolean; children: ReactNode }) {
  const { isOpen, open } = useDisclosure(isInUse);
  if (isOpen) return children;
  return <Button variant="text" isCompact icon={ChevronDown} label="More options" onPress={open} />;
}
