import { View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { Text } from './Text';

interface Row {
  title: string;
  values: string[];
}

interface TableProps {
  columnTitles: string[];
  rows: Row[];
}

function describeRow({ title, values }: Row, columnTitles: string[]): string {
  const cells = columnTitles.map((columnTitle, index) => `${columnTitle} ${values[index] ?? ''}`);
  return `${title}: ${cells.join(', ')}`;
}

export function Table({ columnTitles, rows }: TableProps) {
  // Large text does not fit the columns, so each row becomes a sentence.
  if (useHasLargeText()) {
    return rows.map((row, index) => <Text key={index}>{describeRow(row, columnTitles)}</Text>);
  }
  return (
    <View>
      <View aria-hidden className="flex-row items-end pb-2">
        <View className="flex-1" />
        {columnTitles.map(title => (
          <Text key={title} variant="caption" color="muted" className="flex-1 text-right">
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          aria-label={describeRow(row, columnTitles)}
          className="flex-row border-t border-divider py-2"
        >
          {[row.title, ...row.values].map((text, columnIndex) => (
            <Text
              key={columnIndex}
              font="semibold"
              isTabular
              className={`flex-1 ${columnIndex > 0 ? 'text-right' : ''}`}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
