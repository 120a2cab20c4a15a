import { Card, Row } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';

/** What the file is taken for, and which of its sheets or layers is read. */
export function FileCard({ list: { collection, table }, corrections }) {
  const { t } = useText();
  return (
    <Card>
      <Row
        icon="list"
        title={t('lists.holds')}
        subtitle={t(`placeList.${collection}.title`)}
        onPress={corrections.collection}
      />
      {table.sheets?.length > 1 && (
        <Row
          icon="browsers"
          title={t('lists.sheet')}
          subtitle={table.sheet}
          onPress={corrections.sheet}
        />
      )}
    </Card>
  );
}
