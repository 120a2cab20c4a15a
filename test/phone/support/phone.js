// A hand and an eye for the mounted app, and the events that the system would send it.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { AppRegistry, AppState, DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { acceptTap, DOUBLE_TAP_MS } from '../../../src/components/doubleTap.js';
import { skippablePause } from '../../support/tapPause.mjs';
import { faultsIn } from './faults.js';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const [TOUCHES_DOWN, TOUCHES_MOVE] = [1, 2];

/** All that went wrong since it was last emptied. */
export const faults = new Set();

export const natives = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

const laidOut = new WeakSet();

const isInRow = ({ parent }) =>
  typeof parent?.type === 'string'
    ? StyleSheet.flatten(parent.props.style)?.flexDirection === 'row'
    : Boolean(parent) && isInRow(parent);

function layOut() {
  const fresh = (node) =>
    typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node);
  for (const node of screen.UNSAFE_root.findAll(fresh)) {
    laidOut.add(node);
    const { flex, bottom } = StyleSheet.flatten(node.props.style) ?? {};
    const height = (flex && !isInRow(node)) || bottom === 0 ? WINDOW.height : 200;
    const layout = { x: 0, y: 0, width: WINDOW.width, height };
    node.props.onLayout({ persist() {}, nativeEvent: { layout } });
  }
}

/** Resolves once `check` stops throwing, and looks at every screen that shows on the way. */
export const until = (check) =>
  waitFor(
    () => {
      layOut();
      for (const fault of faultsIn(screen.toJSON())) faults.add(fault);
      return check();
    },
    // A look at the whole tree takes long, and the app must get its turn in between.
    { timeout: 40_000, interval: 100 },
  );

export const see = (text) => until(() => screen.getAllByText(text).at(-1));
export const miss = (text) => until(() => expect(screen.queryAllByText(text).length).toBe(0));

export const control = (name, role = 'button') =>
  until(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));

const endNewestPause = skippablePause(DOUBLE_TAP_MS);

// On iOS the camera has a timer of the same length, so a tap on nothing starts the pause afresh.
function skipPause() {
  acceptTap({});
  endNewestPause();
}

export async function tap(...names) {
  for (const name of names) {
    const found = await control(name, /button|radio|switch|tab/);
    skipPause();
    fireEvent.press(found);
  }
}

export const type = async (label, text) =>
  fireEvent.changeText(await until(() => screen.getAllByLabelText(label).at(-1)), text);

/** Starts the real entry point. */
export async function launch() {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index.js');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  const frame = { x: 0, y: 0, ...WINDOW };
  natives('RNCSafeAreaProvider')[0].props.onInsetsChange({
    nativeEvent: { insets: INSETS, frame },
  });
}

export const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

export function setAppState(state) {
  for (const [name, listener] of AppState.addEventListener.mock.calls)
    if (name === 'change') listener(state);
}

export function tapMap({ lat, lon }) {
  const properties = { screenPointX: 0, screenPointY: 0 };
  const payload = { geometry: { coordinates: [lon, lat] }, properties };
  skipPause();
  natives('RNMBXMapView')[0].props.onPress({ nativeEvent: { payload } });
}

/** The features in those of the home map's sources whose id matches. */
export const drawn = (pattern) =>
  natives('RNMBXShapeSource')
    .filter(({ props }) => pattern.test(props.id))
    .flatMap(({ props }) => JSON.parse(props.shape).features);

/** Drags a finger through `spots`, on the gesture that holds the view which passes `isView`. */
export function drag(isView, spots) {
  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((detector) => detector.findAll(({ props }) => isView(props)).length > 0).props;
  const [{ handlerTag }] = gesture.toGestureArray();
  const points = spots.map(([x, y]) => ({ handlerTag, x, y, absoluteX: x, absoluteY: y }));
  const change = (oldState, state, point) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...point, oldState, state });
  const send = (event) =>
    DeviceEventEmitter.emit('onGestureHandlerEvent', { state: State.ACTIVE, ...event });

  change(State.UNDETERMINED, State.BEGAN, points[0]);
  send({ handlerTag, eventType: TOUCHES_DOWN, allTouches: [points[0]] });
  change(State.BEGAN, State.ACTIVE, points[1]);
  for (const point of points.slice(1)) {
    send({ handlerTag, eventType: TOUCHES_MOVE, allTouches: [point] });
    send(point);
  }
  change(State.ACTIVE, State.END, points.at(-1));
}
