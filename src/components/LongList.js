import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

// A row's size can arrive after a search has removed the row from the data, whether or not it has
// left the screen yet. FlashList then throws, though the size no longer matters.
function Cell({ onLayout, index, ...props }) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.startsWith('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={reportSize} />;
}

/** FlashList, safe for data that shrinks. */
export const LongList = (props) => <FlashList CellRendererComponent={Cell} {...props} />;
