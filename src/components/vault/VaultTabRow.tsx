import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { moveRecord } from '@/domain/records/ordering';
import { buildWrite } from '@/domain/records/writes';
import { formatCount } from '@/domain/text';
import { useRecords } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { VaultTab } from '@/lib/api/types';

export function VaultTabRow({ tabs, index }: { tabs: VaultTab[]; index: number }) {
  const { navigate } = useNavigation();
  const saveWrites = useSaveWrites();
  const { id, name } = tabs[index];
  const documentCount = useRecords('documents').filter(({ tabId }) => tabId === id).length;
  const moveTab = (toIndex: number): Promise<boolean> =>
    saveWrites(moveRecord(tabs, index, toIndex).map((tab) => buildWrite('save', 'vaultTabs', tab)));

  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={Folder}
          title={name}
          detail={formatCount(documentCount, 'document')}
          trailing={null}
          onPress={() => navigate('VaultTabForm', { tab: tabs[index] })}
        />
      </View>
      <IconButton
        icon={ArrowUp}
        variant="plain"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => moveTab(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="plain"
        label={`Move ${name} down`}
        isDisabled={index === tabs.length - 1}
        onPress={() => moveTab(index + 1)}
      />
    </View>
  );
}
