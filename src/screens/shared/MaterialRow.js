import { hazardWords, materialTitle } from '../../../domain/hazmat/words.js';
import { Row } from '../../components/index.js';
import { useText } from '../../context/stores.js';

export function MaterialRow({ found, ...props }) {
  const text = useText();
  return (
    <Row
      icon="flask"
      iconTone="warning"
      title={materialTitle(found, text)}
      subtitle={hazardWords(found, text)}
      {...props}
    />
  );
}

export function MaterialRows({ materials, onChoose }) {
  return materials.map((found) => (
    <MaterialRow key={found.un || found.material} found={found} onPress={() => onChoose(found)} />
  ));
}
