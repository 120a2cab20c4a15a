import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Caption,
  colors,
  floating,
  Icon,
  layouts,
  Notice,
  radius,
  Scroller,
  space,
  Text,
  widths,
} from '../../components/index.js';
import { useIncident, useNotepad, useNotepadActions, useText } from '../../context/stores.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { DrillTag } from '../shared/DrillTag.js';
import { useNoticed } from './useNoticed.js';

const DELIVERY = {
  waiting: { tone: 'warning', icon: 'cloud-offline' },
  refused: { tone: 'danger' },
  sent: { tone: 'ready' },
};

function deliveryOf(note) {
  if (note.rejected) return 'refused';
  return syncStateOf(note) === 'local' ? 'waiting' : 'sent';
}

/** An urgent note over any screen, until it is dismissed. Its sender sees whether it has gone out. */
export function UrgentBanner() {
  const { t, format } = useText();
  const { dismiss } = useNotepadActions();
  const received = useNotepad(({ urgent }) => urgent[0]);
  const own = useNotepad(({ ownUrgent }) => ownUrgent[0]);
  const incident = useIncident(({ active }) => active);
  const note = received ?? own;
  const noticed = useNoticed(note?.id);
  if (!note) return null;
  const delivery = deliveryOf(note);
  return (
    <Banner name="urgent" style={styles.place}>
      <View role="alert" aria-live="assertive" style={styles.banner}>
        <View style={[layouts.line, styles.strip]}>
          <Icon name="megaphone" size={20} tone="dark" />
          <Text variant="strong" tone="dark" style={layouts.fill}>
            {t(received ? 'notes.urgent' : 'notes.yourUrgent')} · {format.time(note.createdAt)}
          </Text>
        </View>
        <View style={styles.body}>
          <DrillTag incident={incident} />
          <Scroller style={styles.words}>
            <Text variant="title">{note.text}</Text>
            {received && <Caption>{note.updatedByName}</Caption>}
          </Scroller>
          {!received && <Notice {...DELIVERY[delivery]} message={t(`notes.${delivery}`)} />}
          <Button
            disabled={!noticed}
            label={t(received ? 'notes.understood' : 'common.ok')}
            onPress={() => dismiss(note)}
          />
        </View>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  banner: {
    ...floating,
    width: '100%',
    maxWidth: widths.broad,
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.red,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  strip: { padding: space.sm, backgroundColor: colors.red },
  body: { padding: space.gap, gap: space.gap },
  words: { maxHeight: 180 },
});
