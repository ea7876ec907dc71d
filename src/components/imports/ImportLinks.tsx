import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { ImportTopic } from '@/navigation/routes';

export function ImportMenuRow() {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={FileUp}
      title="Import"
      detail="Statements, payouts and sheets"
      onPress={() => navigate('Imports')}
    />
  );
}

export function ImportButton({ label, topic }: { label: string; topic: ImportTopic }) {
  const { navigate } = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={FileUp}
      label={label}
      onPress={() => navigate('Imports', { topic })}
    />
  );
}

export function ImportStatementNotice() {
  const { navigate } = useNavigation();
  return (
    <Notice
      tone="primary"
      icon={FileUp}
      message="Add from a bank statement"
      action={{ label: 'Import', onPress: () => navigate('Imports') }}
    />
  );
}
