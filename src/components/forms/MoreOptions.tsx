import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useDisclosure } from '@/hooks/useDisclosure';

interface MoreOptionsProps {
  label?: string;
  isInUse: boolean;
  children: ReactNode;
}

/** Keeps rarely used fields behind a button, unless one of them is already in use. */
export function MoreOptions({ label = 'More options', isInUse, children }: MoreOptionsProps) {
  const { isOpen, open } = useDisclosure(isInUse);
  if (isOpen) return children;
  return (
    <Button
      variant="text"
      isCompact
      icon={ChevronDown}
      label={label}
      onPress={open}
      className="-my-2"
    />
  );
}
