import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, space, Text, useNow } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const ICONS = { alarm: 'notifications', readings: 'pulse' };

/** The keys of one kind. */
export function KeyCard({ kind, keys, onIssue, onRevoke }) {
  const { t, format } = useText();
  const now = useNow(30_000);
  const lastUse = ({ lastUsedAt }) =>
    lastUsedAt
      ? t('admin.keys.used', { age: format.age(lastUsedAt, now) })
      : t('admin.keys.unused');

  return (
    <Card title={t(`admin.keys.${kind}.title`)} icon={ICONS[kind]}>
      <Text tone="muted" style={styles.purpose}>
        {t(`admin.keys.${kind}.purpose`)}
      </Text>
      {keys.map((key) => (
        <Row
          key={key.id}
          icon="key"
          title={key.name}
          subtitle={`…${key.ending} · ${lastUse(key)}`}
          action={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('admin.keys.revokeNamed', { name: key.name })}
              onPress={() => onRevoke(key)}
            />
          }
        />
      ))}
      <Row icon="add" title={t(`admin.keys.${kind}.issue`)} onPress={onIssue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: space.md, paddingVertical: space.gap },
});
