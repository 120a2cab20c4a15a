import range from 'lodash/range.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radius, target, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { PagePreview } from '../../shared/documents/PagePreview.js';

const STEP = target.least + 4;
const HEIGHT = 60;

const layoutOf = (_, index) => ({ index, length: STEP, offset: index * STEP });

/** Previews of the pages around the open one. */
export function PageStrip({ previewPath, viewing: { page, pageCount, goToPage } }) {
  const { t } = useText();
  const strip = useRef(null);
  const [width, setWidth] = useState(0);
  const pages = useMemo(() => range(1, pageCount + 1), [pageCount]);

  useEffect(() => {
    const offset = Math.min((page - 0.5) * STEP - width / 2, pageCount * STEP - width);
    strip.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }, [page, pageCount, width]);

  const renderPage = ({ item }) => (
    <Touchable
      label={t('viewer.page', { page: item })}
      aria-current={item === page}
      onPress={() => goToPage(item)}
      style={[styles.page, item === page && styles.open]}
    >
      <PagePreview path={previewPath} page={item} style={styles.preview}>
        <Text variant="label">{item}</Text>
      </PagePreview>
    </Touchable>
  );
  return (
    <View style={styles.strip} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <FlatList
        ref={strip}
        horizontal
        data={pages}
        renderItem={renderPage}
        keyExtractor={String}
        getItemLayout={layoutOf}
        initialNumToRender={7}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.pages, { minWidth: pageCount * STEP }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 8, flexBasis: 260, height: HEIGHT },
  pages: { flexGrow: 1, justifyContent: 'center' },
  page: {
    width: target.least,
    height: HEIGHT,
    marginHorizontal: (STEP - target.least) / 2,
    padding: 1,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  open: { borderColor: colors.amberSolid },
  preview: { flex: 1, borderRadius: 6, backgroundColor: colors.raised },
});
