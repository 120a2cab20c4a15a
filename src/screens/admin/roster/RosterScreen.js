import { StyleSheet, View } from 'react-native';
import { NO_COLUMN } from '../../../../domain/roster/fields.js';
import { Button, Caption, layouts, Notice, Screen, useDialogs } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { RosterColumns } from './RosterColumns.js';
import { RosterPeople } from './RosterPeople.js';
import { RosterSlips } from './RosterSlips.js';
import { useRoster } from './useRoster.js';

function obstacleIn({ needsSheet, columns, users }) {
  if (needsSheet) return 'roster.needsSheet';
  if (columns.name === NO_COLUMN) return 'roster.needsNames';
  return users.length === 0 ? 'roster.nobodyNew' : null;
}

export function RosterScreen({ route: { params } }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const { attempt } = useDialogs();
  const roster = useRoster(params);
  const { value: table, error, reload } = roster.preview;

  if (roster.made) return <RosterSlips made={roster.made} onFinish={roster.finish} />;
  const obstacle = table && obstacleIn(table);
  const footer = table && !obstacle && (
    <Button
      icon="person-add"
      label={t('roster.create', { count: table.users.length })}
      onPress={() => attempt(roster.create)}
    />
  );
  return (
    <Screen full={wide} title={t('roster.import')} subtitle={params.filename} footer={footer}>
      <OutdatedNotice data={table} error={error} />
      {table ? (
        <View style={[layouts.cards, wide && styles.beside]}>
          <View style={[layouts.cards, wide && layouts.fill]}>
            {obstacle && <Notice message={t(obstacle)} />}
            <RosterPeople {...table} />
          </View>
          <View style={[layouts.cards, wide && layouts.fill]}>
            <RosterColumns table={table} roster={roster} />
            <Caption>{t('roster.hint')}</Caption>
          </View>
        </View>
      ) : (
        <AwaitingServer error={error} reload={reload} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
