import type { Tokens } from 'marked';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Inlines } from './Inlines';

// A table with more columns scrolls horizontally.
const MAX_FITTED_COLUMN_COUNT = 3;

export function MarkdownTable({ token: { header, rows } }: { token: Tokens.Table }) {
  const isScrollable = header.length > MAX_FITTED_COLUMN_COUNT;
  const table = (
    <View className="overflow-hidden rounded-xl border border-border">
      {[header, ...rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          className={`flex-row gap-2 px-3 py-2.5 ${rowIndex === 0 ? 'bg-inset' : 'border-t border-border'}`}
        >
          {cells.map((cell, columnIndex) => {
            const fittedClass = columnIndex === 0 ? 'flex-[3]' : 'flex-[2]';
            return (
              <Text
                key={columnIndex}
                variant={cell.header ? 'captionStrong' : 'caption'}
                className={isScrollable ? 'w-28' : fittedClass}
                style={{ textAlign: cell.align ?? 'left', fontVariant: ['tabular-nums'] }}
              >
                <Inlines tokens={cell.tokens} />
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
  return isScrollable ? <ScrollView horizontal>{table}</ScrollView> : table;
}
