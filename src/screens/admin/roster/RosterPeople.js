import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { ROLES } from '../../../../domain/roles.js';
import { Card, Row } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { ROLE_ICONS } from '../users/UserRow.js';

const [AT_FIRST, MORE] = [5, 100];

function Rows({ title, items, describe }) {
  const { t } = useText();
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Card title={t(title, { count: items.length })}>
      {items.slice(0, shown).map((item) => (
        <Row key={item.line} {...describe(item)} />
      ))}
      {items.length > shown && (
        <Row
          icon="chevron-down"
          title={t('roster.more', { number: items.length - shown })}
          trailing={null}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Card>
  );
}

/** Whose row is skipped, who gets an account, and who has one. The higher roles come first. */
export function RosterPeople({ users, known, problems }) {
  const { t } = useText();
  const person = ({ displayName, username, role }) => ({
    icon: ROLE_ICONS[role],
    title: displayName,
    subtitle: `${t(`role.${role}`)} · ${username}`,
  });
  const problem = ({ line, code, displayName }) => ({
    icon: 'warning',
    iconTone: 'warning',
    title: [t('lists.line', { line }), displayName].filter(Boolean).join(' · '),
    subtitle: t(`roster.reason.${code}`),
  });
  return (
    <>
      <Rows title="roster.skipped" items={problems} describe={problem} />
      <Rows
        title="roster.fresh"
        items={sortBy(users, ({ role }) => -ROLES.indexOf(role))}
        describe={person}
      />
      <Rows title="roster.known" items={known} describe={person} />
    </>
  );
}
