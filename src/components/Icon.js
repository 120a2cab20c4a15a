import Ionicons from '@expo/vector-icons/Ionicons';
import { tones } from './theme.js';

/** Hidden from screen readers, since every icon comes with a text or a label. */
export function Icon({ name, size = 24, tone = 'plain', color = tones[tone].color, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
