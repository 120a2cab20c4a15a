import { StyleSheet } from 'react-native';
import { controlLooks } from './controlLooks.js';
import { Icon } from './Icon.js';
import { centered, floating, radius, target } from './theme.js';
import { Touchable } from './Touchable.js';

/** `overMap` makes it a main control that floats; `label` is what a screen reader says. */
export function IconButton({
  icon,
  overMap,
  variant = overMap ? 'dark' : 'bare',
  size = overMap ? target.main : target.least,
  tone = controlLooks[variant].tone,
  style,
  ...props
}) {
  const { backgroundColor } = controlLooks[variant];
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor, width: size, height: size },
        overMap && floating,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...centered, borderRadius: radius.card },
});
