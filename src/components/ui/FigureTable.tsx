import { ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { Figure } from './Figure';
import { Text } from './Text';

// The average width of a character in an amount at the caption size, and the gap between columns.
const CHARACTER_WIDTH = 7.2;
const COLUMN_GAP = 8;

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

/** A table for use in a card. It scrolls sideways when its figures need more room. */
export function FigureTable({ labelHeading, headings, rows }: FigureTableProps) {
  const { fontScale } = useWindowDimensions();
  const hasLabelColumn = labelHeading !== undefined;

  function getColumnStyle(texts: string[]): TextStyle {
    const characterCount = Math.max(...texts.map((text) => text.length));
    return { width: characterCount * CHARACTER_WIDTH * fontScale + COLUMN_GAP, flexGrow: 1 };
  }

  const labelStyle = getColumnStyle([labelHeading ?? '', ...rows.map(({ label }) => label)]);
  const columnStyles = headings.map((heading, index): TextStyle => ({
    ...getColumnStyle([heading, ...rows.map(({ cells }) => cells[index].text)]),
    textAlign: hasLabelColumn ? 'right' : 'left',
  }));

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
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
              <View className="flex-row">
                {hasLabelColumn && labelText}
                {cells.map(({ text, color }, index) => (
                  <Figure
                    key={index}
                    variant="captionStrong"
                    color={color}
                    style={columnStyles[index]}
                  >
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
