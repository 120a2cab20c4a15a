import { FlashList } from '@shopify/flash-list';
import { Component } from 'react';
import { View } from 'react-native';

function ignoreMissingRow(error) {
  if (!error.message?.startsWith('index out of bounds')) throw error;
}

// A row's size can arrive after the row has left the data (Shopify/flash-list#2291).
function Cell({ onLayout, index, ...props }) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      ignoreMissingRow(error);
    }
  }
  return <View {...props} onLayout={reportSize} />;
}

// FlashList changes its tables of rows while it renders, so a render that React abandons for the
// next keystroke leaves it with rows that its data lacks. It therefore gets only committed props.
class Committed extends Component {
  state = { list: this.props.children };

  componentDidUpdate({ children }) {
    if (children !== this.props.children) this.setState({ list: this.props.children });
  }

  // Should it still draw a row that has gone (Shopify/flash-list#2440), React mounts it anew.
  static getDerivedStateFromError(error) {
    ignoreMissingRow(error);
    return {};
  }

  render() {
    return this.state.list;
  }
}

/** FlashList, safe for data that changes with every keystroke. */
export const LongList = (props) => (
  <Committed>
    <FlashList CellRendererComponent={Cell} {...props} />
  </Committed>
);
