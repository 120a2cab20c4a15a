import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useText } from '../../context/stores.js';
import { Button, ButtonRow } from '../Button.js';
import { Card } from '../Card.js';
import { FormField, useSchemaForm } from '../Form.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';
import { Dialog } from './Dialog.js';

function Question({
  title,
  message,
  cancelLabel,
  onCancel,
  onDismiss = onCancel,
  accept,
  children,
}) {
  const { t } = useText();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      {accept && <Button {...accept} />}
    </ButtonRow>
  );
  return (
    <Dialog title={title} message={message} footer={footer} onDismiss={onDismiss}>
      {children}
    </Dialog>
  );
}

export function Inform({ answer, ...props }) {
  const { t } = useText();
  const close = () => answer();
  return (
    <Dialog
      {...props}
      onDismiss={close}
      footer={<Button label={t('common.ok')} onPress={close} />}
    />
  );
}

export function Confirm({ answer, confirmLabel, ...props }) {
  const accept = { label: confirmLabel, variant: 'danger', onPress: () => answer(true) };
  return <Question {...props} accept={accept} onCancel={() => answer(false)} />;
}

export function ConfirmDiscard({ answer }) {
  const { t } = useText();
  return (
    <Confirm
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      answer={answer}
    />
  );
}

/** The host keeps what is `typed`, because the lock takes the prompt off the screen. */
export function Prompt({
  answer,
  title,
  message,
  confirmLabel,
  initial = '',
  typed = initial,
  onType,
  schema,
  ...field
}) {
  const { t } = useText();
  const { control, getValues, handleSubmit, subscribe } = useSchemaForm(
    z.object({ value: schema }),
    {
      value: typed,
    },
  );
  const [leaving, setLeaving] = useState(false);
  const submit = handleSubmit(({ value }) => answer({ value, typed: getValues('value') }));
  const accept = { label: confirmLabel ?? t('common.save'), onPress: submit };
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onType(values.value) }),
    [subscribe, onType],
  );

  const cancel = () => answer(null);
  const back = typed === initial ? cancel : () => setLeaving(true);
  if (leaving)
    return <ConfirmDiscard answer={(discard) => (discard ? cancel() : setLeaving(false))} />;
  return (
    <Question title={title} message={message} accept={accept} onCancel={cancel} onDismiss={back}>
      <FormField
        control={control}
        name="value"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
        {...field}
      />
    </Question>
  );
}

export function Choose({ answer, options, value, ...props }) {
  return (
    <Question {...props} onCancel={() => answer(null)}>
      <Card>
        {options.map((option) => (
          <Row
            key={option.value}
            icon={option.icon}
            title={option.label}
            subtitle={option.hint}
            tone={option.danger ? 'danger' : 'plain'}
            trailing={option.value === value ? <Icon name="checkmark-circle" tone="ready" /> : null}
            onPress={() => answer(option.value)}
          />
        ))}
      </Card>
    </Question>
  );
}
