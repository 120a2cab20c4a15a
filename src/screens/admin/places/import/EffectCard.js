import { Card, Row, useDialogs } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';
import { describeEffect } from '../../../../services/lists/describeEffect.js';

const NAMED = { inRow: 1, inQuestion: 8, inDialog: 200 };

/** What the list does to the known places, with the admin's say in it. */
export function EffectCard({ list: { collection, effect, decisions, decide } }) {
  const text = useText();
  const { t, format } = text;
  const dialogs = useDialogs();
  const countOf = (group) => effect[group].length ?? effect[group];
  const titleOf = (group) => t(`lists.effect.${group}`, { number: format.number(countOf(group)) });

  function named(group, most) {
    const lines = effect[group]
      .slice(0, most)
      .map((each) => describeEffect(collection, each.values ? each : { place: each }, text));
    const more = countOf(group) - most;
    if (more > 0) lines.push(t('lists.andMore', { number: format.number(more) }));
    return lines.join('\n');
  }

  const listing = (group) => ({
    subtitle: named(group, NAMED.inRow),
    onPress: () => dialogs.inform({ title: titleOf(group), message: named(group, NAMED.inDialog) }),
  });

  /** The first of the `options` holds until the admin picks another. */
  function asking(group, decision, options) {
    const { value, label } = options.find((one) => one.value === decisions[decision]) ?? options[0];
    async function onPress() {
      const message = named(group, NAMED.inQuestion);
      const answer = await dialogs.choose({ title: titleOf(group), message, options, value });
      if (answer !== null) await decide({ [decision]: answer });
    }
    return { subtitle: label, onPress };
  }

  const inArea = countOf('absentInArea');
  const offersArea = decisions.remove === 'absentInArea' || (inArea && inArea < countOf('absent'));
  const removals = ['none', ...(offersArea ? ['absentInArea'] : []), 'absent'].map((value) => ({
    value,
    label: t(`lists.remove.${value}`, { number: format.number(inArea) }),
    danger: value !== 'none',
  }));
  const rows = {
    added: { icon: 'add-circle', iconTone: 'ready' },
    changed: { icon: 'create', ...listing('changed') },
    moved: { icon: 'move', ...listing('moved') },
    unchanged: { icon: 'checkmark-circle' },
    kept: {
      icon: 'bookmark',
      iconTone: 'warning',
      ...asking('kept', 'overwrite', [
        { value: false, label: t('lists.keepEdits') },
        { value: true, label: t('lists.overwrite'), danger: true },
      ]),
    },
    absent: { icon: 'help-circle', ...asking('absent', 'remove', removals) },
  };

  return (
    <Card title={t('lists.effect.title')}>
      {Object.keys(rows)
        .filter(countOf)
        .map((group) => (
          <Row key={group} title={titleOf(group)} {...rows[group]} />
        ))}
    </Card>
  );
}
