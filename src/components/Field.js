import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useText } from '../context/stores.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { layouts } from './layouts.js';
import { Caption, Text } from './Text.js';
import { colors, fonts, inLine, MAX_FONT_SCALE, radius, space, target, tones } from './theme.js';

/** A text input with its label above and its error below. `secret` adds the show/hide eye. */
export function Field({
  label,
  hideLabel,
  icon,
  unit,
  hint,
  error,
  cream,
  secret,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const { t } = useText();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const tone = cream ? 'dark' : 'plain';
  return (
    <View style={[layouts.tight, style]}>
      {!hideLabel && <Caption>{label}</Caption>}
      <View
        style={[
          styles.box,
          cream && styles.cream,
          focused && styles.focused,
          error && styles.wrong,
        ]}
      >
        {icon && <Icon name={icon} size={22} tone={tone} style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          // iOS brings a field of several lines above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={cream ? colors.onCreamMuted : colors.muted}
          {...(secret && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          style={[styles.input, { color: tones[tone].color }, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit && (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            tone={tone}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      {error || hint ? (
        <Text
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...inLine,
    minHeight: target.main,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  cream: { backgroundColor: colors.cream },
  focused: { borderColor: colors.muted },
  wrong: { borderColor: colors.red },
  icon: { marginLeft: space.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target.main - 4,
    paddingHorizontal: space.gap,
    fontFamily: fonts.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.gap, textAlignVertical: 'top' },
  unit: { marginRight: space.gap },
});
