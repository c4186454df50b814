import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { fontFamilies, MAX_FONT_SCALE } from '../theme/tokens';

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.regular, fontSize: 16, includeFontPadding: false },
});

interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'selection' | 'style'
> {
  'aria-label': string;
  /** The field's shape. It must not change while the learner types. */
  className: string;
  ref?: Ref<TextInput>;
}

/**
 * Always uncontrolled: on iOS a `value`, a `maxLength` or a style change destroys text that
 * a Japanese keyboard is still composing.
 */
export function TextField({ className, ...props }: TextFieldProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`border border-divider bg-surface px-4 text-foreground ${className}`}
      style={styles.text}
      {...props}
    />
  );
}
