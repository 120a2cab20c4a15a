import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layouts } from '../../../components/index.js';
import { SignChoice } from '../../shared/Sign.js';
import { useDrag } from './useDrag.js';

/** A sign in the palette. `onCarry` gets `{ code, x, y }` while it is dragged, and null after. */
export function SignTile({ code, name, chosen, onPress, onCarry, onDrop }) {
  const { gesture, wasDragged } = useDrag({
    onMove: ({ x, y }) => onCarry({ code, x, y }),
    onCancel: () => onCarry(null),
    onDrop(spot) {
      onCarry(null);
      onDrop(spot);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layouts.fill}>
        <SignChoice
          code={code}
          name={name}
          chosen={chosen}
          onPress={() => !wasDragged() && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
