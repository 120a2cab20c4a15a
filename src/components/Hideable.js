import { createContext, use } from 'react';
import { View } from 'react-native';

const HIDDEN = { display: 'none' };
const Unseen = createContext(false);

export const useIsUnseen = () => use(Unseen);

/** Tells what lies inside whether it is out of sight, where everything measures as nothing. */
export const UnseenWhile = ({ hidden, children }) => (
  <Unseen value={useIsUnseen() || Boolean(hidden)}>{children}</Unseen>
);

/** A view, or another container `as`, that stays mounted while it is `hidden`. */
export const Hideable = ({ as: Container = View, hidden, style, ...props }) => (
  <UnseenWhile hidden={hidden}>
    <Container {...props} style={[style, hidden && HIDDEN]} />
  </UnseenWhile>
);
