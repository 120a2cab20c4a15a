import { z } from 'zod';
import { useText } from '../../context/stores.js';
import { Button, ButtonRow } from '../Button.js';
import { Card } from '../Card.js';
import { FormField, useSchemaForm } from '../Form.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';
import { Dialog } from './Dialog.js';

function Question({ title, message, cancelLabel, onCancel, accept, children }) {
  const { t } = useText();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      {accept && <Button {...accept} />}
    </ButtonRow>
  );
  return (
    <Dialog title={title} message={message} footer={footer} onDismiss={onCancel}>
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

export function Prompt({ answer, title, message, confirmLabel, initial = '', schema, ...field }) {
  const { t } = useText();
  const { control, handleSubmit } = useSchemaForm(z.object({ value: schema }), { value: initial });
  const submit = handleSubmit(({ value }) => answer(value));
  const accept = { label: confirmLabel ?? t('common.save'), onPress: submit };
  return (
    <Question title={title} message={message} accept={accept} onCancel={() => answer(null)}>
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
