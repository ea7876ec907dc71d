import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';
import { useRequireWriteAccess } from './useWriteAccess';

/** The state of a sheet that leads to a write. Without write access, open shows the paywall. */
export function useWriteDisclosure(): Disclosure {
  const disclosure = useDisclosure();
  const requireWriteAccess = useRequireWriteAccess();
  return { ...disclosure, open: () => requireWriteAccess() && disclosure.open() };
}
