// What a browser forgives in a view, and a phone does not.
import { StyleSheet } from 'react-native';

const HOLDS_TEXT = ['Text', 'TextInput'];
const STATES = /^(disabled|aria-(busy|checked|disabled|expanded|hidden|selected))$/;
const LABELS = /^(accessibilityLabel|aria-label|placeholder)$/;

const isScroller = ({ type }) => type === 'RCTScrollView';

function styleOf(view) {
  const own = StyleSheet.flatten(view.props.style) ?? {};
  return isScroller(view) ? { flexGrow: 1, ...own } : own;
}

const grows = ({ flex, flexGrow = flex }) => flexGrow > 0;
const isRow = ({ flexDirection }) => Boolean(flexDirection?.startsWith('row'));

/**
 * Whether a view's height is `given`, comes from its content with no limit (`free`), or comes from
 * its content up to the room in its parent (`bounded`).
 */
function heightOf(style, parent) {
  if (style.height !== undefined) return 'given';
  if (style.position === 'absolute') {
    const { inset, top = inset, bottom = inset } = style;
    return top === undefined || bottom === undefined ? 'free' : 'given';
  }
  if (parent.height !== 'given') return parent.height;
  const stretched = (style.alignSelf ?? parent.style.alignItems ?? 'stretch') === 'stretch';
  return (isRow(parent.style) ? stretched : grows(style)) ? 'given' : 'bounded';
}

function* faultsOf(view, parent) {
  if (typeof view === 'string') {
    if (!HOLDS_TEXT.includes(parent.type)) yield `"${view}" stands outside a Text`;
    return;
  }
  const { type, props } = view;
  const style = styleOf(view);
  // Android's views cast these, and crash on another type.
  for (const [name, value] of Object.entries(props)) {
    const wanted = STATES.test(name) ? 'boolean' : LABELS.test(name) && 'string';
    if (wanted && value != null && typeof value !== wanted) yield `${name} is ${value}`;
  }
  for (const [name, value] of Object.entries(style)) {
    if (typeof value === 'number' && !Number.isFinite(value)) yield `${name} is ${value}`;
  }
  // In CSS its parent would fit the content. In Yoga it takes all the room that there is.
  if (parent.height === 'bounded' && !isRow(parent.style) && grows(style))
    yield `${type} would stretch ${JSON.stringify(parent.style)}`;

  const height = isScroller(view) ? 'free' : heightOf(style, parent);
  for (const child of view.children ?? []) yield* faultsOf(child, { type, style, height });
}

export const faultsIn = (tree) =>
  [tree].flat().flatMap((root) => [...faultsOf(root, { style: {}, height: 'given' })]);
