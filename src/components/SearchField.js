import { useText } from '../context/stores.js';
import { Field } from './Field.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useText();
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
