import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// A row's size can arrive after a search has removed the row, and FlashList then throws.
function Cell({ onLayout, index, ...props }) {
  const whileShown = useRef(null);
  useLayoutEffect(() => {
    whileShown.current = onLayout;
    return () => {
      whileShown.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => whileShown.current?.(event)} />;
}

/** FlashList, safe for data that shrinks. */
export const LongList = (props) => <FlashList CellRendererComponent={Cell} {...props} />;
