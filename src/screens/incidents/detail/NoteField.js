import { note } from '../../../../domain/schemas/incidents.js';
import { Field, IconButton, useSave } from '../../../components/index.js';
import { useNotepad, useNotepadActions, useText } from '../../../context/stores.js';
import { useMayJoin } from '../../shared/useMayJoin.js';

const MOST = note.shape.text.maxLength;

export function NoteField({ incidentId }) {
  const { t, format } = useText();
  const save = useSave();
  const mayJoin = useMayJoin();
  const { drafts } = useNotepad();
  const { type, add } = useNotepadActions();
  const draft = drafts[incidentId] ?? '';
  const tooLong = draft.trim().length > MOST;
  const ready = draft.trim() !== '' && !tooLong;
  const send = async () => ready && (await mayJoin(incidentId)) && save(() => add(incidentId));
  return (
    <Field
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
  );
}
