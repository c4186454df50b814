import { StyleSheet, Text as NativeText } from 'react-native';

import { fontFamilies } from '../theme/tokens';
import { Text, type TextProps } from './Text';

const SPAN_PATTERN = /(\*\*.+?\*\*|[ぁ-ー小]+)/;

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.semibold },
  kana: { fontFamily: fontFamilies.kana },
});

function renderSpan(span: string, index: number) {
  // Splitting on a capturing pattern puts the matches at the odd indexes.
  if (index % 2 === 0) {
    return span;
  }
  const isBold = span.startsWith('**');
  return (
    <NativeText key={index} style={isBold ? styles.bold : styles.kana}>
      {isBold ? span.slice(2, -2) : span}
    </NativeText>
  );
}

/** A sentence whose kana are set in the kana font, and whose `**marked**` words are bold. */
export function RichText({ children, ...props }: TextProps & { children: string }) {
  return <Text {...props}>{children.split(SPAN_PATTERN).map(renderSpan)}</Text>;
}

export function removeMarkup(text: string): string {
  return text.replaceAll('**', '');
}
