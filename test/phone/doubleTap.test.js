import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { acceptTap, DOUBLE_TAP_MS } from '../../src/components/doubleTap.js';
import { Touchable } from '../../src/components/Touchable.js';

function Controls({ onPress }) {
  const [asking, setAsking] = useState(false);
  const button = (label, props) => (
    <Touchable label={label} onPress={() => onPress(label)} {...props} />
  );
  return (
    <>
      {button('mark')}
      {button('other')}
      {button('in', { repeats: true })}
      {button('out', { repeats: true })}
      {button('ask', { onPress: () => setAsking(true) })}
      {asking && button('confirm')}
    </>
  );
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));

// A tap is its target, its height in the window, and the milliseconds since the one before.
// prettier-ignore
test.each([
  ['one control, anywhere on it', [['mark', 0], ['mark', 200, 150]], ['mark']],
  ['another control under a finger that slipped', [['mark', 0], ['other', 30, 450]], ['mark']],
  ['a question that nobody can have read', [['ask', 0], ['confirm', 300, 150]], []],
  ['a finger that bounces on', [['ask', 0], ['confirm', 0, 400], ['confirm', 0, 400]], []],
  ['the map under a control', [['mark', 0], ['map', 10, 150]], ['mark']],
  ['a control over the map', [['map', 0], ['mark', 10, 150]], ['map']],
  ['zoom under a control', [['mark', 0], ['in', 0, 150]], ['mark']],
  ['an answer after a pause', [['ask', 0], ['confirm', 0, 600]], ['confirm']],
  ['two controls apart', [['mark', 0], ['other', 64, 150]], ['mark', 'other']],
  ['the corners of a shape', [['map', 0], ['map', 80, 200], ['map', 85, 100]], ['map', 'map']],
  ['zoom', [['in', 0], ['in', 0, 80], ['out', 40, 80]], ['in', 'in', 'out']],
])('quick taps: %s', (_, taps, expected) => {
  const done = [];
  render(<Controls onPress={(name) => done.push(name)} />);
  for (const [name, y, afterMs = 0] of taps) {
    jest.advanceTimersByTime(afterMs);
    if (name !== 'map') fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: 0, pageY: y } });
    else if (acceptTap({ x: 0, y })) done.push(name);
  }
  expect(done).toEqual(expected);
});
