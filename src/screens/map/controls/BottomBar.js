import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { hasRole } from '../../../../domain/roles.js';
import {
  centered,
  colors,
  floating,
  Icon,
  layouts,
  radius,
  space,
  target,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useSession, useText, useToolActions } from '../../../context/stores.js';
import { useMapMargins } from '../../shared/map/useMapMargins.js';
import { TOOLS } from '../tools.js';

function BarButton({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
      <Text variant="label" numberOfLines={1} tight>
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomBar({ onHeight }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const { navigate } = useNavigation();
  const { bottom, left, right } = useMapMargins();
  const { openTool } = useToolActions();
  const user = useSession((session) => session.user);
  return (
    <View
      style={[styles.bar, { bottom, left }, wide ? layouts.panel : { right }]}
      onLayout={({ nativeEvent: { layout } }) => layout.height && onHeight(layout.height)}
    >
      {Object.entries(TOOLS)
        .filter(([, { button }]) => button && hasRole(user, button.role))
        .map(([name, { button }]) => (
          <BarButton
            key={name}
            icon={button.icon}
            label={t(`map.bar.${name}`)}
            onPress={() => openTool(name)}
          />
        ))}
      <BarButton icon="folder" label={t('map.bar.info')} onPress={() => navigate('Info')} />
      <BarButton
        icon="ellipsis-horizontal"
        label={t('map.bar.more')}
        onPress={() => navigate('More')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...floating,
    position: 'absolute',
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  button: {
    ...centered,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: target.main + space.xs,
    minWidth: target.main,
    gap: 2,
  },
});
