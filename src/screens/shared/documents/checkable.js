import { Icon } from '../../../components/index.js';

/** The props that make a row a checkbox. */
export const checkable = (checked) => ({
  role: 'checkbox',
  'aria-checked': checked,
  selected: checked,
  trailing: (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={28}
      tone={checked ? 'plain' : 'muted'}
    />
  ),
});
