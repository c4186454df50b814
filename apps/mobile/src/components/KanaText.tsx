import { MAX_FONT_SCALE } from '../theme/tokens';
import { Text, type TextProps } from './Text';

/** Klee One's natural line height. Less can clip ゛ and ゜. */
const LINE_HEIGHT_RATIO = 1.45;
/** Klee One's glyphs sit this far below the centre of their line box. */
const BASELINE_OFFSET_RATIO = 0.07;
/** The system's text size enlarges kana up to this size, which is legible and fits a tile. */
const MAX_SCALED_SIZE = 36;

interface KanaTextProps extends Pick<TextProps, 'color' | 'testID' | 'allowFontScaling'> {
  size: number;
  children: string;
}

/** Kana that stand alone, optically centred. For kana inside a sentence, use RichText. */
export function KanaText({ size, ...props }: KanaTextProps) {
  return (
    <Text
      font="kana"
      accessibilityLanguage="ja-JP"
      // Android scales lineHeight even where maxFontSizeMultiplier holds the size.
      allowFontScaling={size < MAX_SCALED_SIZE}
      maxFontSizeMultiplier={Math.max(1, Math.min(MAX_SCALED_SIZE / size, MAX_FONT_SCALE))}
      style={{
        fontSize: size,
        lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO),
        top: -size * BASELINE_OFFSET_RATIO,
      }}
      {...props}
    />
  );
}
