import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COLLECTIONS, mayWrite } from '../../../../domain/collections.js';
import {
  Button,
  ButtonRow,
  Caption,
  layouts,
  Notice,
  space,
  Text,
  useDialogs,
  useSave,
} from '../../../components/index.js';
import { useRecord, useRecordActions, useSession, useText } from '../../../context/stores.js';
import { conflictMap } from '../../../services/incidents/conflictLayer.js';
import {
  mayKeepBoth,
  resolveConflict,
  sidesOf,
  titleOf,
} from '../../../services/incidents/conflicts.js';
import { MapPreview } from '../../shared/map/MapPreview.js';
import { useSituationLook } from '../useSituationLook.js';
import { Comparison } from './Comparison.js';

const SHARE_OF_HEIGHT = 0.32;
const LETTER_ROOM = space.xl + space.lg;

function Decision({ copy, sides }) {
  const { t } = useText();
  const recordActions = useRecordActions();
  const dialogs = useDialogs();
  const save = useSave();
  const allowed = useSession(({ user }) => mayWrite(user, copy.collection, copy));
  const resolveWith = (which) => () =>
    save(async () => {
      const steps = await resolveConflict(recordActions, copy, which);
      dialogs.toast(t(`conflict.settled.${which}`), () => save(() => recordActions.undo(steps)));
    });
  if (!allowed)
    return (
      <Notice
        tone="muted"
        message={t(`conflict.notYours.${COLLECTIONS[copy.collection].writer}`)}
      />
    );
  return (
    <ButtonRow>
      <Button label={t('conflict.keepCurrent')} onPress={resolveWith('current')} />
      <Button variant="secondary" label={t('conflict.keepOther')} onPress={resolveWith('copy')} />
      {mayKeepBoth(copy, sides) && (
        <Button variant="secondary" label={t('conflict.keepBoth')} onPress={resolveWith('both')} />
      )}
    </ButtonRow>
  );
}

export function ConflictReview({ copy }) {
  const text = useText();
  const { height } = useWindowDimensions();
  const look = useSituationLook();
  const { collection, conflictOf, incidentId } = copy;
  const current = useRecord(collection, conflictOf);
  const incident = useRecord('incidents', incidentId);
  const sides = useMemo(() => sidesOf(copy, current), [copy, current]);
  const map = useMemo(() => conflictMap(collection, sides, look), [collection, sides, look]);

  return (
    <View style={layouts.pane}>
      <ScrollView contentContainerStyle={layouts.stack}>
        <View>
          <Text variant="heading" numberOfLines={2}>
            {titleOf(copy, text)}
          </Text>
          <Caption>
            {[text.t(`recordKind.${collection}`), incident?.title].filter(Boolean).join(' · ')}
          </Caption>
        </View>
        {map && (
          <MapPreview {...map} padding={LETTER_ROOM} style={{ height: height * SHARE_OF_HEIGHT }} />
        )}
        <Comparison collection={collection} sides={sides} />
      </ScrollView>
      <Decision copy={copy} sides={sides} />
    </View>
  );
}
