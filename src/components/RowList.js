import { CardSlice } from './Card.js';
import { LongList } from './LongList.js';

const idOf = ({ id }, index) => id ?? String(index);

/** One card of any number of rows. `renderRow(item, index)` draws those in view. */
export function RowList({ data, renderRow, ...props }) {
  return (
    <LongList
      data={data}
      keyExtractor={idOf}

      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === data.length - 1}>
          {renderRow(item, index)}
        </CardSlice>
      )}
      {...props}
    />
  );
}
