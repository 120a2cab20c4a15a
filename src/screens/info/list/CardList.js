import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { CardSlice, CardStrip, layouts, LongList } from '../../../components/index.js';

function linesOf(sections) {
  const lines = [];
  for (const section of sections.filter(({ items }) => items.length > 0)) {
    lines.push({ section });
    for (const item of section.items) lines.push({ section, item });
  }
  return lines;
}

const keyOf = ({ section, item }) =>
  `${section.key}/${item ? (item.path ?? item.id ?? item.document.id) : ''}`;

const typeOf = ({ section, item }) => (item ? section.kind : 'strip');

/**
 * Cards of any length. Each of the memoised `sections` is `{ key, kind, title, icon, items }`.
 * A new `topic` starts at the top.
 */
export function CardList({ topic, sections, renderRow }) {
  const list = useRef(null);
  useLayoutEffect(() => list.current?.scrollToTop(), [topic]);
  const lines = useMemo(() => linesOf(sections), [sections]);
  const renderLine = ({ item: { section, item } }) => {
    if (!item) return <CardStrip title={section.title} icon={section.icon} />;
    const last = item === section.items.at(-1);
    return (
      <View style={last && layouts.listEnd}>
        <CardSlice last={last}>{renderRow(item, section)}</CardSlice>
      </View>
    );
  };
  return (
    <LongList
      ref={list}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}

      showsVerticalScrollIndicator={false}
    />
  );
}
