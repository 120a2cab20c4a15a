import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, tones, type } from './theme.js';

export function Text({ variant = 'body', tone = 'plain', center, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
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
