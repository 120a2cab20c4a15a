import { Row } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

export function FolderRow({ folder: { name, total, folders }, ...props }) {
  const { t, format } = useText();
  const counts = [
    total > 0 && t('info.documents', { count: total, number: format.number(total) }),
    folders.length > 0 && t('info.folderCount', { count: folders.length }),
  ];
  const subtitle = counts.filter(Boolean).join(' · ') || t('info.empty');
  return <Row icon="folder" title={name} wholeTitle subtitle={subtitle} {...props} />;
}
