import { Fragment, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { nameOf, parentOf, trailTo } from '../../../../domain/library/paths.js';
import { centered, Icon, Scroller, space, Text, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

export function Breadcrumbs({ path, onFolder }) {
  const { t } = useText();
  const trail = useRef(null);
  const labelOf = (step) => nameOf(step) || t('info.topLevel');
  return (
    <Scroller
      ref={trail}
      horizontal
      onContentSizeChange={() => trail.current?.scrollToEnd({ animated: false })}
      style={styles.trail}
      contentContainerStyle={styles.crumbs}
    >
      {trailTo(path).map((step) => (
        <Fragment key={step}>
          {step !== '' && <Icon name="chevron-forward" size={16} tone="muted" />}
          <Touchable label={labelOf(step)} onPress={() => onFolder(step)} style={styles.crumb}>
            {step === '' && parentOf(path) ? (
              <Icon name="library" size={20} tone="muted" />
            ) : (
              <Text variant="label" tone={step === path ? 'plain' : 'muted'}>
                {labelOf(step)}
              </Text>
            )}
          </Touchable>
        </Fragment>
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  trail: { flexGrow: 0, flexShrink: 0, marginVertical: -space.gap },
  crumbs: { alignItems: 'center' },
  crumb: { ...centered, paddingHorizontal: space.xs },
});
