import { FlashList } from '@shopify/flash-list';
import { Component, createRef } from 'react';
import { View } from 'react-native';
import { useIsUnseen } from './Hideable.js';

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

const GAUGE = { position: 'absolute', width: 1 };

// FlashList changes its tables of rows while it renders, so a render that React abandons for the
// next keystroke leaves it with rows that its data lacks. It therefore gets only committed props.
// While it is `unseen` it gets none: its rows would measure as nothing, and it would draw them all.
// If it has then lost its size too, it is unmounted, or it would measure its present rows again.
class Committed extends Component {
  state = { list: this.props.unseen ? null : this.props.children };
  gauge = createRef();

  componentDidUpdate() {
    const { children, unseen } = this.props;
    if (!unseen && children !== this.state.list) this.setState({ list: children });
    if (this.state.list && this.gauge.current?.offsetWidth === 0) this.setState({ list: null });
  }

  // Should it still draw a row that has gone (Shopify/flash-list#2440), React mounts it anew.
  static getDerivedStateFromError(error) {
    ignoreMissingRow(error);
    return {};
  }

  render() {
    return (
      <>
        {this.state.list}
        {this.props.unseen && <View ref={this.gauge} style={GAUGE} />}
      </>
    );
  }
}

// The list would otherwise put a new first row above its visible top.
const FROM_THE_TOP = { disabled: true };

/** FlashList, safe for data that changes with every keystroke. */
export const LongList = (props) => (
  <Committed unseen={useIsUnseen()}>
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  </Committed>
);
