import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { withLinks } from '../../../../domain/library/linking/matchPlans.js';
import {
  Button,
  EmptyState,
  layouts,
  Loading,
  Notice,
  Panes,
  Screen,
  useLeaveGuard,
  usePanes,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { useUndoableChange } from '../../shared/useEdit.js';
import { CardList } from '../list/CardList.js';
import { MatchRow } from './MatchRow.js';
import { ObjectChoice } from './ObjectChoice.js';
import { useMatches } from './useMatches.js';

// What needs a decision comes first, or it would lie under hundreds of ticked rows.
const SECTIONS = { doubtful: 'help-circle', sure: 'checkmark-circle', rest: 'document-text' };

const sectionOf = ({ sure, objectIds }) =>
  (sure && 'sure') || (objectIds.length ? 'doubtful' : 'rest');

function useSections(matches) {
  const { t } = useText();
  return useMemo(() => {
    const groups = groupBy(matches, sectionOf);
    return Object.entries(SECTIONS).map(([key, icon]) => {
      const items = groups[key] ?? [];
      const title = t(`planLinks.section.${key}`, { number: items.length });
      return { key, kind: 'match', icon, title, items };
    });
  }, [t, matches]);
}

export function PlanLinksScreen({ route }) {
  const { t, format } = useText();
  const change = useUndoableChange();
  const { matches, unread, error, objects, objectsById } = useMatches(route.params?.root);
  const sections = useSections(matches);
  const [decided, setDecided] = useState({});
  const [asking, setAsking] = useState(null);
  const panes = usePanes();
  useLeaveGuard(Object.values(decided).some(({ isNew }) => isNew));

  const decisionOn = ({ document, sure, objectIds }) =>
    decided[document.id] ?? {
      documentId: document.id,
      objectId: sure && objectIds[0],
      ticked: sure,
    };
  const decide = (match, fields) =>
    setDecided({
      ...decided,
      [match.document.id]: { ...decisionOn(match), ...fields, isNew: true },
    });
  const links = (matches ?? [])
    .map(decisionOn)
    .filter(({ ticked, objectId }) => ticked && objectsById.has(objectId));
  const count = links.length;

  async function link() {
    const changes = withLinks(objects, links).map((each) => ({ ...each, collection: 'objects' }));
    if (await change(changes, t('planLinks.linked', { count })))
      setDecided(mapValues(decided, (decision) => ({ ...decision, isNew: false })));
  }

  function renderRow(match) {
    const { objectId, ticked } = decisionOn(match);
    return (
      <MatchRow
        match={match}
        object={objectsById.get(objectId)}
        ticked={ticked}
        selected={match.document.id === asking?.document.id}
        onToggle={() => decide(match, { ticked: !ticked })}
        onChoose={() => setAsking(match)}
      />
    );
  }

  function choose(objectId) {
    decide(asking, { objectId, ticked: true });
    setAsking(null);
  }

  const lack = (objects.length === 0 && 'objects') || (matches?.length === 0 && 'plans');
  const listed = matches && !lack;
  const choice = asking && (
    <ObjectChoice
      key={asking.document.id}
      match={asking}
      objects={objects}
      onChoose={choose}
      onBack={() => setAsking(null)}
    />
  );
  const covered = Boolean(asking) && !panes.split;
  const hint = listed && <EmptyState icon="link" title={t('planLinks.choosePlan')} />;
  return (
    <Panes panes={panes} beside={choice || hint}>
      {/* On a phone the list stays under the choice, and so keeps its place. */}
      <View style={layouts.fill} aria-hidden={covered}>
        <Screen
          scroll={false}
          title={t('planLinks.title')}
          subtitle={listed && t('planLinks.unlinked', { count: matches.length })}
          footer={
            listed && (
              <Button
                icon="link"
                label={t('planLinks.link', { count })}
                disabled={count === 0}
                onPress={link}
              />
            )
          }
        >
          {error && <Notice tone="danger" message={format.error(error)} />}
          {!matches && !error && !lack && <Loading />}
          {lack && (
            <EmptyState
              icon="link"
              title={t(`planLinks.no.${lack}`)}
              message={t(`planLinks.no.${lack}Hint`)}
            />
          )}
          {listed && unread > 0 && (
            <Notice tone="water" message={t('planLinks.unread', { count: unread })} />
          )}
          {listed && <CardList sections={sections} renderRow={renderRow} />}
        </Screen>
      </View>
      {covered && <View style={StyleSheet.absoluteFill}>{choice}</View>}
    </Panes>
  );
}
