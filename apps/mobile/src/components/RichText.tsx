import { Text as NativeText } from 'react-native';

import { removeMarkup } from '../domain/format';
import { fontFamilies, textStyles } from '../theme/tokens';
import { Text, type TextProps } from './Text';

const SPAN_PATTERN = /(\*\*.+?\*\*|[ぁ-ー小]+)/;
/** Klee One's glyphs look smaller than Latin letters of the same size. */
const KANA_SIZE_RATIO = 1.15;

/** A sentence whose kana are set in the kana font, and whose `**marked**` words are bold. */
export function RichText({
  variant = 'body',
  children,
  ...props
}: TextProps & { children: string }) {
  const boldStyle = { fontFamily: fontFamilies.semibold };
  const kanaStyle = {
    fontFamily: fontFamilies.kana,
    fontSize: Math.round(textStyles[variant].fontSize * KANA_SIZE_RATIO),
  };

  function renderSpan(span: string, index: number) {
    // Splitting on a capturing pattern puts the matches at the odd indexes.
    if (index % 2 === 0) {
      return span;
    }
    return (
      <NativeText key={index} style={span.startsWith('**') ? boldStyle : kanaStyle}>
        {removeMarkup(span)}
      </NativeText>
    );
  }

  return (
    <Text variant={variant} {...props}>
      {children.split(SPAN_PATTERN).map(renderSpan)}
    </Text>
  );
}
