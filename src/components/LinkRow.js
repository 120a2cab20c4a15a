import { useNavigation } from '@react-navigation/native';
import { Row } from './Row.js';

/** A row that opens the screen named `to`. */
export function LinkRow({ to, params, ...props }) {
  const { navigate } = useNavigation();
  return <Row onPress={() => navigate(to, params)} {...props} />;
}
