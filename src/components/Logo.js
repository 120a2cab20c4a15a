import { Image } from 'react-native';

export function Logo({ size = 80 }) {
  return (
    <Image
      source={require('../../assets/logo.png')}
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
