import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextStatus } from '../../../../domain/board/board.js';
import { Caption, layouts, Row, space, Tag } from '../../../components/index.js';
import { useHasRole, useText } from '../../../context/stores.js';
import { syncStateOf } from '../../../services/sync/syncState.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { UnitSign } from '../../shared/VehicleParts.js';
import { TileButton } from '../TileButton.js';
import { STATUS_LOOKS } from './statusLooks.js';
import { UnitOrders, UnitTimes } from './UnitOrders.js';
import { useBoardEdit } from './useBoardEdit.js';

/** One unit. Its button gives it the next status, and a tap on the row unfolds all else. */
export const UnitRow = memo(function UnitRow({ unit, busyAt, unfolded, onUnfold }) {
  const { t, format } = useText();
  const canCommand = useHasRole('commander');
  const edit = useBoardEdit(unit.incidentId);
  const { name, status, strength, sector, task, entries } = unit;
  const next = canCommand && nextStatus(unit);
  const said = (value) => `${name}: ${t(`unit.status.${value}`)}`;
  const setStatus = (value) => edit(({ report }) => report(unit, { status: value }), said(value));
  const facts = [
    strength !== null && t('unit.people', { count: strength }),
    sector && t('unit.inSector', { sector }),
    task,
  ].filter(Boolean);
  const unsent =
    entries.find(({ rejected }) => rejected) ?? entries.find((one) => syncStateOf(one) === 'local');
  return (
    <View role="group" aria-label={name}>
      <Row
        leading={<UnitSign code={unit.symbolCode} />}
        title={name}
        wholeTitle
        aria-expanded={unfolded}
        trailing={null}
        onPress={() => onUnfold(unfolded ? null : unit.key)}
        action={
          next && (
            <TileButton
              icon="arrow-forward"
              caption={t(`unit.status.${next}`)}
              label={said(next)}
              onPress={() => setStatus(next)}
              style={styles.next}
            />
          )
        }
      >
        {facts.length > 0 && <Caption>{facts.join(' · ')}</Caption>}
        <View style={layouts.tags}>
          <Tag
            {...STATUS_LOOKS[status]}
            label={`${t(`unit.status.${status}`)} ${format.time(unit.since)}`}
          />
          {busyAt && (
            <Tag tone="danger" icon="flame" label={t('board.alsoAt', { title: busyAt })} />
          )}
          {unsent && (unfolded || unsent.rejected) && <SyncTag record={unsent} />}
        </View>
      </Row>
      {unfolded && (
        <View style={styles.more}>
          <UnitTimes unit={unit} onChange={canCommand ? setStatus : null} />
          {canCommand && <UnitOrders unit={unit} />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  next: { width: 92, marginRight: space.xs },
  more: { paddingHorizontal: space.gap, paddingBottom: space.gap, gap: space.sm },
});
