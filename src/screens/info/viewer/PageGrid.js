import range from 'lodash/range.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  Icon,
  LongList,
  radius,
  space,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { PagePreview } from '../../shared/documents/PagePreview.js';

const CELL_WIDTH = 104;

export function PageGrid({ previewPath, page, pageCount, onPage }) {
  const { t } = useText();
  const [columns, setColumns] = useState(0);
  const pages = useMemo(() => range(1, pageCount + 1), [pageCount]);
  const renderPage = ({ item }) => (
    <Touchable
      label={t('viewer.page', { page: item })}
      onPress={() => onPage(item)}
      style={[styles.cell, item === page && styles.open]}
    >
      <PagePreview path={previewPath} page={item} resizeMode="contain" style={styles.preview}>
        <Icon name="document-outline" size={36} tone="muted" />
      </PagePreview>
      <Text variant="label" center>
        {item}
      </Text>
    </Touchable>
  );
  return (
    <View
      style={styles.grid}
      onLayout={(event) => setColumns(Math.floor(event.nativeEvent.layout.width / CELL_WIDTH))}
    >
      {columns > 0 && (
        <LongList
          data={pages}
          numColumns={columns}
          renderItem={renderPage}
          initialScrollIndex={page - 1}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -space.xs },
  cell: {
    margin: space.xs,
    padding: space.xs,
    gap: space.xs,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.amberSolid },
  preview: { height: 112, backgroundColor: colors.surface },
});
