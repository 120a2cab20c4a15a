import Ionicons from '@expo/vector-icons/Ionicons';
import { tones } from './theme.js';

/** Icons never speak alone, so screen readers skip them. */
export function Icon({ name, size = 24, tone = 'plain', color = tones[tone].color, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
