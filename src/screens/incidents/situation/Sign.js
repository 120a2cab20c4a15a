import { Image } from 'react-native';
import { signImages } from '../../../../assets/signs/index.js';
import { SIGN_SIZE, signOf } from '../../../../domain/situation/signs.js';

export function Sign({ code, size = SIGN_SIZE, style }) {
  return (
    <Image
      source={signImages[`sign-${signOf(code)}`]}
      aria-hidden
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}
