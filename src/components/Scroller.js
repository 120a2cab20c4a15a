import { ScrollView } from 'react-native';

/** A scroll view whose controls take the first tap while the keyboard is open. */
export const Scroller = (props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={!props.horizontal}
    {...props}
  />
);
