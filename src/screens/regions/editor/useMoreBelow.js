import { useRef, useState } from 'react';
import { useText } from '../../../context/stores.js';

const SLACK = 8;
const PAGE_SHARE = 0.8;

/** `scroller` goes to a Scroller. While that hides something, `button` pages through it. */
export function useMoreBelow() {
  const { t } = useText();
  const view = useRef(null);
  const [height, setHeight] = useState(0);
  const [length, setLength] = useState(0);
  const [offset, setOffset] = useState(0);
  const atEnd = offset + height >= length - SLACK;
  return {
    scroller: {
      ref: view,
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, contentHeight) => setLength(contentHeight),
      onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
    },
    button: height > 0 &&
      length > height + SLACK && {
        icon: atEnd ? 'chevron-up' : 'chevron-down',
        label: t(atEnd ? 'regions.editor.toTop' : 'regions.editor.moreBelow'),
        onPress: () => view.current.scrollTo({ y: atEnd ? 0 : offset + height * PAGE_SHARE }),
      },
  };
}
