import { StyleSheet, View } from 'react-native';
import { describeKind } from '../../../../domain/situation/describe.js';
import { describeMeasure } from '../../../../domain/situation/measures.js';
import { shapeOf } from '../../../../domain/situation/shapes.js';
import { Notice, Sheet, space } from '../../../components/index.js';
import { useRecords, useText } from '../../../context/stores.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { describeHoses } from './describeHoses.js';

/** The sheet of a drawing or symbol: what it is, its measure and its sync state. */
export function ItemFacts({ item, children, ...sheet }) {
  const text = useText();
  const copy = useRecords(({ conflicts }) =>
    conflicts.find(({ conflictOf }) => conflictOf === item.id),
  );
  const [title, ...facts] = [
    item.label || item.text,
    describeKind(item, text),
    shapeOf(item) !== 'circle' && describeMeasure(item, text.format),
    describeHoses(item, text),
    text.format.time(item.updatedAt),
  ].filter(Boolean);
  return (
    <Sheet
      title={title}
      subtitle={facts.join(' · ')}
      actions={
        <View style={styles.state}>
          <SyncTag record={copy ?? item} />
        </View>
      }
      {...sheet}
    >
      {item.rejected && <Notice tone="danger" message={text.format.error(item.rejected)} />}
      <ConflictNotice about={item.id} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ state: { marginHorizontal: space.sm } });
