// What a browser forgives in a view, and a phone does not.
import { StyleSheet } from 'react-native';

// Each mention of `StyleSheet` has Jest resolve its module again.
const { flatten } = StyleSheet;

const HOLDS_TEXT = ['Text', 'TextInput'];
const STATES = /^(disabled|aria-(busy|checked|disabled|expanded|hidden|selected))$/;
const LABELS = /^(accessibilityLabel|aria-label|placeholder)$/;

function* faultsOf(view, parentType) {
  if (typeof view === 'string') {
    if (!HOLDS_TEXT.includes(parentType)) yield `"${view}" stands outside a Text`;
    return;
  }
  const { type, props, children } = view;
  // Android's views cast these, and crash on another type.
  for (const [name, value] of Object.entries(props)) {
    const wanted = STATES.test(name) ? 'boolean' : LABELS.test(name) && 'string';
    if (wanted && value != null && typeof value !== wanted) yield `${name} is ${value}`;
  }
  for (const [name, value] of Object.entries(props.accessibilityState ?? {})) {
    if (value != null && typeof value !== 'boolean') yield `${name} is ${value}`;
  }
  for (const [name, value] of Object.entries(flatten(props.style) ?? {})) {
    if (typeof value === 'number' && !Number.isFinite(value)) yield `${name} is ${value}`;
  }
  for (const child of children ?? []) yield* faultsOf(child, type);
}

export const faultsIn = (tree) => [tree].flat().flatMap((root) => [...faultsOf(root)]);
