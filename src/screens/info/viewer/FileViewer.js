import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, layouts, Notice, space, TitleBar } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useDevice, useText } from '../../../context/stores.js';
import { Contents } from './Contents.js';
import { Controls } from './Controls.js';
import { FindBar } from './FindBar.js';
import { PageArea } from './PageArea.js';
import { useFinding } from './useFinding.js';
import { useViewing } from './useViewing.js';

function whereIn({ outline, page, pageCount }, t) {
  if (pageCount < 2) return null;
  const section =
    outline.find((entry) => entry.page === page) ?? outline.findLast((entry) => entry.page < page);
  return t(section ? 'viewer.inSection' : 'viewer.pageOf', {
    page,
    pageCount,
    section: section?.title,
  });
}

/** A PDF or a picture with its controls. With its `document` it can be searched too. */
export function FileViewer(props) {
  const { title, document, textPath, previewPath, outdated, onPage } = props;
  const { t } = useText();
  const { keepAwake } = useDevice();
  const { low } = useAppearance();
  const viewing = useViewing(props, low && !props.initialQuery ? 'width' : 'page');
  const finding = useFinding(props, viewing);
  const { loaded, page, pageCount, outline } = viewing;
  const [searching, setSearching] = useState(Boolean(props.initialQuery));
  const [browsing, setBrowsing] = useState(false);

  // The screen stays on, since a crew reads a plan for minutes without touching it.
  useEffect(() => keepAwake.hold(), [keepAwake]);
  useEffect(() => {
    if (loaded) onPage?.(page);
  }, [loaded, page, onPage]);

  const toggle = (icon, label, on, setOn) => (
    <IconButton
      icon={icon}
      variant={on ? 'secondary' : 'bare'}
      label={label}
      aria-expanded={on}
      onPress={() => setOn(!on)}
    />
  );
  return (
    <>
      <TitleBar
        compact
        title={title}
        subtitle={whereIn(viewing, t)}
        onBack={props.onBack}
        style={!low && styles.title}
        actions={
          <>
            {textPath && !browsing && toggle('search', t('viewer.find'), searching, setSearching)}
            {(pageCount > 1 || outline.length > 0) &&
              toggle('list', t('viewer.contents'), browsing, setBrowsing)}
            {props.actions}
          </>
        }
      />
      {outdated && (
        <Notice
          message={t(document.provenFileId ? 'viewer.unproven' : 'viewer.outdated')}
          style={styles.notice}
        />
      )}
      <View style={layouts.fill}>
        <View
          style={[layouts.fill, low && styles.across]}
          aria-hidden={browsing}
          collapsable={false}
        >
          <View style={layouts.fill}>
            {searching && <FindBar {...props} finding={finding} />}
            <PageArea {...props} viewing={viewing} finding={finding} />
          </View>
          <Controls
            viewing={viewing}
            upright={low}
            previews={!searching && (pageCount || document?.pageCount) > 1}
            previewPath={previewPath}
          />
        </View>
        {browsing && (
          <Contents
            previewPath={previewPath}
            viewing={viewing}
            onClose={() => setBrowsing(false)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: space.sm },
  notice: { marginHorizontal: space.md, marginBottom: space.sm },
  across: { flexDirection: 'row' },
});
