import Lock from 'lucide-react-native/icons/lock';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

export function LockedDetails({ onUnlock }: { onUnlock: () => void }) {
  return (
    <ListRow
      icon={Lock}
      tone="neutral"
      title="Hidden"
      detail="Unlock to see the details"
      trailing={<Button variant="secondary" isCompact label="Unlock" onPress={onUnlock} />}
    />
  );
}
