import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { inLanguage } from '../../domain/schemas/fields.js';
import { useText } from '../context/stores.js';
import { Choice } from './Choice.js';
import { Field } from './Field.js';

function describeIssue(issue, { t, format }) {
  if (issue.params?.key) return t(issue.params.key, issue.params);
  if (issue.input === '' || issue.input == null) return t('form.required');
  if (issue.expected === 'number') return t('form.number');
  if (issue.expected === 'int') return t('form.wholeNumber');
  if (issue.format === 'email') return t('form.email');
  const of = issue.origin === 'string' ? 'Characters' : '';
  if (issue.code === 'too_small')
    return t(`form.least${of}`, { limit: format.number(issue.minimum, 6) });
  if (issue.code === 'too_big')
    return t(`form.most${of}`, { limit: format.number(issue.maximum, 6) });
  return t('form.invalid');
}

/**
 * A form checked by the schema that the server uses, with errors in the user's language.
 * A custom rule names its message: `.refine(test, { params: { key: 'area.message' } })`.
 */
export function useSchemaForm(schema, defaultValues, options) {
  const text = useText();
  const check = zodResolver(schema, { error: (issue) => describeIssue(issue, text) });
  const resolver = (values, ...rest) => check(inLanguage(schema, values, text), ...rest);
  const form = useForm({ resolver, defaultValues, ...options });
  const sending = useRef(false);

  // A busy button takes no tap, but the keyboard's Enter would send the form again.
  const handleSubmit = (onValid, onInvalid) => async () => {
    if (sending.current) return;
    sending.current = true;
    const submit = form.handleSubmit(onValid, onInvalid);
    await submit().finally(() => (sending.current = false));
  };
  return { ...form, handleSubmit };
}

export function FormField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoice({ control, name, ...props }) {
  const { value, onChange } = useController({ control, name }).field;
  return <Choice value={value} onChange={onChange} {...props} />;
}
