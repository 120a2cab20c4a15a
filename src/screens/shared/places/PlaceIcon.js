import { Image } from 'react-native';
import { mapImages } from '../../../../assets/map/index.js';

/** One of the map's own icons, for a list or a legend. */
export const PlaceIcon = ({ name, size = 36 }) => (
  <Image
    aria-hidden
    alt=""
    source={mapImages[name]}
    resizeMode="contain"
    style={{ width: size, height: size }}
  />
);
