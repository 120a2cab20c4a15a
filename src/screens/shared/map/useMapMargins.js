import mapValues from 'lodash/mapValues.js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../components/index.js';

/** How far from each edge of the window a control over the map stays. */
export const useMapMargins = () => mapValues(useSafeAreaInsets(), (inset) => inset + space.gap);
