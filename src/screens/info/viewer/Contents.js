import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import {
  Button,
  Choice,
  colors,
  Row,
  RowList,
  space,
  Text,
  useBackButton,
  useDialogs,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { PageGrid } from './PageGrid.js';

const DEEPEST_INDENT = 3;

function Outline({ outline, page, onPage }) {
  const here = outline.findLastIndex((entry) => entry.page <= page);
  const renderEntry = (item, index) => (
    <Row
      leading={
        item.depth > 0 && (
          <View style={{ width: Math.min(item.depth, DEEPEST_INDENT) * space.gap }} />
        )
      }
      title={item.title}
      tone={item.depth > 0 ? 'muted' : 'plain'}
      selected={index === here}
      trailing={<Text tone="muted">{item.page}</Text>}
      onPress={() => onPage(item.page)}
    />
  );
  return (
    <RowList data={outline} renderRow={renderEntry} initialScrollIndex={Math.max(0, here - 2)} />
  );
}

/** The outline and all pages, laid over the open page so that this keeps its zoom. */
export function Contents({ previewPath, viewing, onClose }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const { outline, page, pageCount } = viewing;
  const [tab, setTab] = useState(outline.length > 0 ? 'outline' : 'pages');
  useBackButton(true, onClose);

  const goTo = (wanted) => {
    viewing.goToPage(wanted);
    onClose();
  };
  async function askPage() {
    const wanted = await dialogs.prompt({
      title: t('viewer.goToPage'),
      label: t('viewer.pageRange', { pageCount }),
      confirmLabel: t('viewer.go'),
      schema: typedNumber(z.int().min(1).max(pageCount)),
      inputMode: 'numeric',
    });
    if (wanted) goTo(wanted);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.contents]}>
      {outline.length > 0 && (
        <Choice
          hideLabel
          label={t('viewer.contents')}
          options={['outline', 'pages'].map((value) => ({
            value,
            label: t(`viewer.tab.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'outline' ? (
        <Outline outline={outline} page={page} onPage={goTo} />
      ) : (
        <PageGrid previewPath={previewPath} page={page} pageCount={pageCount} onPage={goTo} />
      )}
      <Button variant="secondary" icon="keypad" label={t('viewer.goToPage')} onPress={askPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  contents: {
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingBottom: space.gap,
    backgroundColor: colors.background,
  },
});
