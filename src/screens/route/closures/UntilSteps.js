import { add } from 'date-fns/add';
import { View } from 'react-native';
import { IconButton, layouts, Text, useNow } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const STEPS = {
  weekEarlier: ['play-back', { weeks: -1 }],
  dayEarlier: ['remove', { days: -1 }],
  dayLater: ['add', { days: 1 }],
  weekLater: ['play-forward', { weeks: 1 }],
  hourEarlier: ['remove', { hours: -1 }],
  hourLater: ['add', { hours: 1 }],
};

/** A time to come, set without a keyboard. */
export function UntilSteps({ value, onChange }) {
  const { t, format } = useText();
  const now = useNow();

  function step(name) {
    const [icon, amount] = STEPS[name];
    const next = add(value, amount);
    return (
      <IconButton
        icon={icon}
        variant="dark"
        repeats
        label={t(`closure.step.${name}`)}
        disabled={next <= Math.min(now, Date.parse(value))}
        onPress={() => onChange(next.toISOString())}
      />
    );
  }
  const figure = (words) => (
    <Text variant="strong" center aria-live="polite" style={layouts.fill}>
      {words}
    </Text>
  );

  return (
    <View style={layouts.tight}>
      <View style={layouts.line}>
        {step('weekEarlier')}
        {step('dayEarlier')}
        {figure(format.date(value))}
        {step('dayLater')}
        {step('weekLater')}
      </View>
      <View style={layouts.line}>
        {step('hourEarlier')}
        {figure(format.time(value))}
        {step('hourLater')}
      </View>
    </View>
  );
}
