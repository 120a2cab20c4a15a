import { Caption, Row, Text } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** A file that was not imported, with the reason and the way on. */
export function RefusedRow({ name, folder, error }) {
  const { t, format } = useText();
  return (
    <Row icon="alert-circle" iconTone="danger" title={name} subtitle={folder}>
      <Text variant="label" tone="danger">
        {format.error(error)}
      </Text>
      {error.code === 'unsupported_type' && <Caption>{t('info.import.otherType')}</Caption>}
    </Row>
  );
}
