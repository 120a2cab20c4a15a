import { View } from 'react-native';
import { Caption, Icon, layouts } from '../../../components/index.js';

/** Where a document lies, in full: the name that tells two plans apart may be at any depth. */
export function FolderLine({ folder }) {
  if (!folder) return null;
  return (
    <View style={layouts.line}>
      <Icon name="folder-outline" size={14} tone="muted" />
      <Caption style={layouts.shrink}>{folder.replaceAll('/', ' › ')}</Caption>
    </View>
  );
}
