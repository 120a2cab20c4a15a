import { StyleSheet, View } from 'react-native';
import { runningS } from '../../../domain/situation/incident.js';
import {
  Caption,
  colors,
  Icon,
  layouts,
  pill,
  space,
  Text,
  Touchable,
  useNow,
} from '../../components/index.js';
import {
  useHasRole,
  useIncident,
  useNotepad,
  useText,
  useToolActions,
  useTools,
} from '../../context/stores.js';
import { isOpen } from '../../stores/map/tools.js';
import { useChipRoom } from '../shared/map/useChipRoom.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { UnreadBadge, withUnread } from './UnreadBadge.js';

const [WIDTH, BRIEF_WIDTH] = [190, 112];

function Chip({ icon, color, title, time, unread, label = title, onPress }) {
  const { brief } = useChipRoom();
  return (
    <View style={[styles.room, { width: brief ? BRIEF_WIDTH : WIDTH }]}>
      <Touchable label={label} onPress={onPress} style={styles.chip}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="strong" numberOfLines={1} tight style={layouts.shrink}>
          {title}
        </Text>
        {time && !brief && (
          <Caption tight style={styles.time}>
            · {time}
          </Caption>
        )}
        <UnreadBadge count={unread} />
      </Touchable>
    </View>
  );
}

function ActiveChip({ incident, onPress }) {
  const { t, format } = useText();
  const { drill } = incident;
  const title = drill ? `${t('drill')} · ${incident.title}` : incident.title;
  const unread = useNotepad((notepad) => notepad.unread);
  const time = format.duration(runningS(incident, useNow()));
  return (
    <Chip
      icon={drill ? 'barbell' : 'flame'}
      color={drill ? colors.violet : colors.red}
      title={title}
      time={time}
      unread={unread}
      label={withUnread(t('incident.chip', { title, time }), unread, t)}
      onPress={onPress}
    />
  );
}

/** The active incident and its running time or, without one, the way to get one. */
export function IncidentChip() {
  const { t } = useText();
  const active = useIncident((incident) => incident.active);
  const { peek } = useToolActions();
  const open = useOpenIncidents();
  // Opening the editor again would empty its form.
  const editing = useTools((map) => isOpen(map, 'incidentEditor'));
  const canCommand = useHasRole('commander');

  if (active) return <ActiveChip incident={active} onPress={() => peek('incident')} />;
  if (open.length > 0)
    return (
      <Chip
        icon="flame-outline"
        color={colors.red}
        title={t('incident.choose')}
        onPress={() => peek('incident')}
      />
    );
  return (
    canCommand &&
    !editing && <Chip icon="add" title={t('incident.new')} onPress={() => peek('incidentEditor')} />
  );
}

const styles = StyleSheet.create({
  // Takes what the badges beside it leave, so that a long title pushes none of them down.
  room: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  chip: {
    ...pill,
    maxWidth: '100%',
    gap: space.xs,
    paddingLeft: space.gap,
    paddingRight: space.md,
  },
  time: { flexShrink: 0 },
});
