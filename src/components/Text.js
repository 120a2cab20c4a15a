import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, TIGHT_FONT_SCALE, tones, type } from './theme.js';

// In a row, a browser would keep a text as wide as its longest word.
const BREAKS_LONG_WORDS = { minWidth: 0 };

/** `tight` is for text that cannot take more lines, and so follows large system text less far. */
export function Text({ variant = 'body', tone = 'plain', center, tight, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        BREAKS_LONG_WORDS,
        type[variant],
        { color: tones[tone].color },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

export const Caption = (props) => <Text variant="caption" tone="muted" {...props} />;
