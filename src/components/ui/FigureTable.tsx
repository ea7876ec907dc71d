import { ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { sumBy } from '@/domain/arrays';
import { Figure } from './Figure';
import { Text } from './Text';

// The average width of a character in an amount, by text variant.
const CHARACTER_WIDTHS = { captionStrong: 7.2, small: 6.1 };
const COLUMN_GAP = 10;
// The screen margin and the card padding, on both sides.
const HORIZONTAL_INSET = 64;

export interface FigureCell {
  text: string;
  color?: ColorToken;
}

export interface FigureRow {
  label: string;
  cells: FigureCell[];
}

interface FigureTableProps {
  /** The heading of a leading column of row labels. Without it, each label sits above its row. */
  labelHeading?: string;
  headings: string[];
  rows: FigureRow[];
}

const getMaxLength = (texts: string[]): number => Math.max(...texts.map((text) => text.length));

/** A table for use in a card. Figures that need more width get a smaller size, and then scroll sideways. */
export function FigureTable({ labelHeading, headings, rows }: FigureTableProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasLabelColumn = labelHeading !== undefined;
  const labelLength = getMaxLength([labelHeading ?? '', ...rows.map(({ label }) => label)]);
  const columnLengths = headings.map((heading, index) =>
    getMaxLength([heading, ...rows.map(({ cells }) => cells[index].text)]),
  );

  const estimateWidth = (length: number, textVariant: keyof typeof CHARACTER_WIDTHS): number =>
    length * CHARACTER_WIDTHS[textVariant] * fontScale + COLUMN_GAP;
  const fullSizeWidth = sumBy(
    hasLabelColumn ? [labelLength, ...columnLengths] : columnLengths,
    (length) => estimateWidth(length, 'captionStrong'),
  );
  const variant = fullSizeWidth > windowWidth - HORIZONTAL_INSET ? 'small' : 'captionStrong';

  const labelStyle: TextStyle = { width: estimateWidth(labelLength, variant) };
  const columnStyles = columnLengths.map((length): TextStyle => ({
    width: estimateWidth(length, variant),
    flexGrow: 1,
    textAlign: hasLabelColumn ? 'right' : 'left',
  }));

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className="grow gap-2.5">
        <View aria-hidden className="flex-row">
          {hasLabelColumn && (
            <Text variant="label" color="primary" style={labelStyle}>
              {labelHeading}
            </Text>
          )}
          {headings.map((heading, index) => (
            <Text key={heading} variant="label" color="primary" style={columnStyles[index]}>
              {heading}
            </Text>
          ))}
        </View>
        {rows.map(({ label, cells }) => {
          const labelText = (
            <Text variant="caption" color="muted" style={hasLabelColumn && labelStyle}>
              {label}
            </Text>
          );
          const cellsText = cells.map(({ text }, index) => `${headings[index]} ${text}`).join(', ');
          return (
            <View
              key={label}
              accessible
              aria-label={`${labelHeading ?? ''} ${label}: ${cellsText}`.trim()}
              className="gap-0.5 border-t border-border pt-2.5"
            >
              {!hasLabelColumn && labelText}
              <View className="flex-row items-center">
                {hasLabelColumn && labelText}
                {cells.map(({ text, color }, index) => (
                  <Figure key={index} variant={variant} color={color} style={columnStyles[index]}>
                    {text}
                  </Figure>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}
