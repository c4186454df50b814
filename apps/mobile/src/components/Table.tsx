import { View } from 'react-native';

import { Text } from './Text';

/** Beyond this, a column title's longest word no longer fits a quarter of a narrow screen. */
const MAX_TITLE_FONT_SCALE = 1.25;

interface TableProps {
  columnTitles: string[];
  rows: { title: string; values: string[] }[];
}

export function Table({ columnTitles, rows }: TableProps) {
  return (
    <View>
      <View aria-hidden className="flex-row items-end pb-2">
        <View className="flex-1" />
        {columnTitles.map(title => (
          <Text
            key={title}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="flex-1 text-right"
          >
            {title}
          </Text>
        ))}
      </View>
      {rows.map(({ title, values }, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          aria-label={`${title}: ${columnTitles.map((columnTitle, index) => [columnTitle, values[index]].join(' ')).join(', ')}`}
          className="flex-row border-t border-divider py-2"
        >
          {[title, ...values].map((text, columnIndex) => (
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
