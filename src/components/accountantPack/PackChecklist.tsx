import CheckIcon from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenList } from '@/components/layout/ScreenContent';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCardSlice } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ListHeading } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { AccountantPack } from '@/domain/accountantPack/pack';
import { useChecks, type Check, type CheckItem } from '@/hooks/accountantPack/useChecks';

const COLLAPSED_ITEM_COUNT = 3;

type Row = { key: string; check: Check } & (
  { type: 'heading' } | { type: 'item'; item: CheckItem } | { type: 'more'; hiddenCount: number }
);

function listRows(check: Check, isExpanded: boolean): Row[] {
  const items = isExpanded ? check.items : check.items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = check.items.length - items.length;
  const rows: Row[] = [
    { type: 'heading', key: check.key, check },
    ...items.map((item): Row => ({ type: 'item', key: `${check.key}:${item.key}`, check, item })),
  ];
  if (hiddenCount > 0) rows.push({ type: 'more', key: `${check.key}:more`, check, hiddenCount });
  return rows;
}

function CheckHeading({ check }: { check: Check }) {
  if (check.items.length === 0)
    return <ListRow icon={CheckIcon} tone="positive" title={check.passedTitle} />;
  return <ListRow icon={check.icon} tone="accent" title={check.title} detail={check.hint} />;
}

function CheckItemRow({ item, actionLabel }: { item: CheckItem; actionLabel: string }) {
  return (
    <ListRow
      title={item.title}
      detail={item.detail}
      onPress={item.onPress}
      trailing={
        <Text variant="captionStrong" color="primary">
          {actionLabel}
        </Text>
      }
    />
  );
}

/** One card for each check. */
export function PackChecklist({ pack, header }: { pack: AccountantPack; header: ReactNode }) {
  const checks = useChecks(pack);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = checks.flatMap((check) => listRows(check, expandedKeys.includes(check.key)));
  const passedCount = checks.filter(({ items }) => items.length === 0).length;

  function renderRow({ item: row, index }: { item: Row; index: number }) {
    const { check } = row;
    const isLast = rows[index + 1]?.check.key !== check.key;
    return (
      <View className={isLast ? 'pb-3' : 'pb-0'}>
        <ListCardSlice isFirst={row.type === 'heading'} isLast={isLast}>
          {row.type === 'heading' && <CheckHeading check={check} />}
          {row.type === 'item' && <CheckItemRow item={row.item} actionLabel={check.actionLabel} />}
          {row.type === 'more' && (
            <Button
              variant="text"
              isCompact
              label={`Show ${row.hiddenCount} more`}
              onPress={() => setExpandedKeys([...expandedKeys, check.key])}
            />
          )}
        </ListCardSlice>
      </View>
    );
  }

  return (
    <ScreenList
      header={
        <>
          {header}
          <ListHeading
            title="Before you send it"
            badge={
              <Badge
                label={`${passedCount} of ${checks.length} done`}
                tone={passedCount === checks.length ? 'positive' : 'accent'}
              />
            }
          />
        </>
      }
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
    />
  );
}
