import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { type ColorRole, fontFamilies, MAX_FONT_SCALE, textStyles } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  /** Overrides the variant's font. */
  font?: keyof typeof fontFamilies;
  color?: ColorRole;
  /** Gives digits equal widths, so that a changing figure does not shift its neighbours. */
  isTabular?: boolean;
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  font,
  color = 'foreground',
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        isTabular && styles.tabular,
        font && { fontFamily: fontFamilies[font] },
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
