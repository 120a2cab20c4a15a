import { View } from 'react-native';
import { note } from '../../../../domain/schemas/incidents.js';
import { Field, IconButton, layouts, target, useDialogs } from '../../../components/index.js';
import { useNotepad, useNotepadActions, useRecord, useText } from '../../../context/stores.js';
import { useEdit } from '../../shared/useEdit.js';

const MOST = note.shape.text.maxLength;
const ORDERS = ['out', 'rollCall', 'mayday'];

export function NoteField({ incidentId, autoFocus }) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const edit = useEdit();
  const open = useRecord('incidents', incidentId)?.status === 'active';
  const { drafts } = useNotepad();
  const { type, add } = useNotepadActions();
  const draft = drafts[incidentId] ?? '';
  const tooLong = draft.trim().length > MOST;
  const ready = draft.trim() !== '' && !tooLong;
  const send = () => ready && edit(() => add(incidentId), { incidentId });

  async function sendUrgent() {
    const usual = ORDERS.map((order) => t(`notes.orders.${order}`));
    const options = [...new Set(ready ? [draft, ...usual] : usual)];
    const text = await dialogs.choose({
      title: t('notes.sendUrgent'),
      message: t('notes.urgentHint'),
      options: options.map((value) => ({ value, label: value, icon: 'megaphone', danger: true })),
    });
    if (text) await edit(() => add(incidentId, { text, urgent: true }), { incidentId });
  }

  return (
    <View style={layouts.row}>
      {open && (
        <IconButton
          icon="megaphone"
          variant="danger"
          size={target.main}
          label={t('notes.sendUrgent')}
          onPress={sendUrgent}
        />
      )}
      <Field
        autoFocus={autoFocus}
        style={layouts.fill}
        hideLabel
        label={t('incident.note')}
        placeholder={t('incident.note')}
        value={draft}
        error={tooLong && t('form.mostCharacters', { limit: format.number(MOST) })}
        enterKeyHint="send"
        onChangeText={(text) => type(incidentId, text)}
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon="send"
            variant={ready ? 'primary' : 'bare'}
            size={52}
            label={t('incident.addNote')}
            disabled={!ready}
            onPress={send}
          />
        }
      />
    </View>
  );
}
