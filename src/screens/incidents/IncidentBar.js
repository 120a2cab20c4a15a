import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/index.js';
import { useHasRole, useIncident, useText, useToolActions } from '../../context/stores.js';
import { TileButton } from './TileButton.js';
import { UnreadBadge, useUnread, withUnread } from './UnreadBadge.js';

/** The foot of the incident's sheet. `main` is its cream button, if it has one. */
export function IncidentBar({ incidentId, main }) {
  const { t } = useText();
  const { peek } = useToolActions();
  const navigation = useNavigation();
  const canCommand = useHasRole('commander');
  const unread = useUnread(incidentId);
  const isActive = useIncident(({ active }) => active?.id === incidentId);
  const open = (params) => () => peek('board', isActive ? params : { ...params, incidentId });
  const tiles = [
    main && { ...main, primary: true },
    { icon: 'people', caption: t('board.title'), onPress: open({ part: 'units' }) },
    {
      icon: 'reader',
      caption: t('incident.log'),
      label: withUnread(t('incident.log'), unread, t),
      onPress: open({ part: 'log' }),
      children: <UnreadBadge count={unread} style={styles.badge} />,
    },
    canCommand && {
      icon: 'create',
      caption: t('shape.note'),
      onPress: open({ part: 'log', writing: true }),
    },
    {
      icon: 'ellipsis-horizontal',
      caption: t('incident.details'),
      onPress: () => navigation.navigate('Incident', { id: incidentId }),
    },
  ];
  return (
    <View style={styles.bar}>
      {tiles.filter(Boolean).map((tile) => (
        <TileButton key={tile.icon} style={styles.tile} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  tile: { flexGrow: 1, flexShrink: 1 },
  badge: { position: 'absolute', top: -space.xs, right: 0 },
});
