import { IconButton } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { useShareDocument } from '../useShareDocument.js';

export function ShareDocumentButton({ title, file }) {
  const { t } = useText();
  const share = useShareDocument();
  if (!share) return null;
  return (
    <IconButton
      icon="share-outline"
      label={t('info.action.share')}
      onPress={() => share(title, file)}
    />
  );
}
