import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { nameOf, trailTo } from '../../../../domain/library/paths.js';
import { Icon, space, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

export function Breadcrumbs({ path, onFolder }) {
  const { t } = useText();
  const trail = useRef(null);
  return (
    <ScrollView
      ref={trail}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => trail.current?.scrollToEnd({ animated: false })}
      style={styles.trail}
      contentContainerStyle={styles.crumbs}
    >
      {trailTo(path).map((step) => (
        <Fragment key={step}>
          {step !== '' && <Icon name="chevron-forward" size={16} tone="muted" />}
          <Touchable onPress={() => onFolder(step)} style={styles.crumb}>
            <Text variant="label" tone={step === path ? 'plain' : 'muted'}>
              {nameOf(step) || t('info.topLevel')}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { flexGrow: 0, flexShrink: 0, marginVertical: -space.gap },
  crumbs: { alignItems: 'center' },
  crumb: { justifyContent: 'center', paddingHorizontal: space.xs },
});
