import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, useDialogs } from '../../../components/index.js';
import {
  useDevice,
  useLibraryActions,
  useText,
  useTreeImportActions,
} from '../../../context/stores.js';
import { RefusedRow } from '../RefusedRow.js';
import { importPicked } from '../../../services/library/importPicked.js';
import { useListImport } from '../../shared/useListImport.js';

const ICONS = {
  layer: 'map',
  hydrants: 'water',
  objects: 'business',
  replace: 'repeat',
  keepBoth: 'copy',
};

const RefusedFiles = ({ refused }) => (
  <Card>
    {refused.map(({ name, error }, index) => (
      <RefusedRow key={index} name={name} error={error} />
    ))}
  </Card>
);

export function useImport(folder) {
  const { t } = useText();
  const device = useDevice();
  const libraryActions = useLibraryActions();
  const dialogs = useDialogs();
  const importList = useListImport();
  const trees = useTreeImportActions();
  const { navigate } = useNavigation();
  const [importing, setImporting] = useState(false);

  const choose = (title, values) =>
    dialogs.choose({
      title,
      options: values.map((value) => ({
        value,
        icon: ICONS[value],
        label: t(`info.import.${value}`),
        hint: t(`info.import.${value}Hint`),
      })),
    });
  const ask = {
    purposeOf: ({ name }) =>
      choose(t('info.import.as', { name }), ['layer', 'hydrants', 'objects']),
    aboutNamesakes: ({ length: count, 0: { title } }) =>
      choose(t('info.import.exists', { count, name: title }), ['replace', 'keepBoth']),
  };

  function report(message, refused) {
    setImporting(false);
    if (refused.length === 0) {
      device.haptics.success();
      return dialogs.toast(message);
    }
    device.haptics.warning();
    const title = t('info.import.refused', { count: refused.length });
    return dialogs.inform({ title, message, children: <RefusedFiles refused={refused} /> });
  }

  async function whileBusy(work) {
    setImporting(true);
    await dialogs.attempt(work);
    setImporting(false);
  }

  return {
    importing,

    importFiles: () =>
      whileBusy(async () => {
        const picks = await device.picker.pick({ multiple: true });
        const outcome = await importPicked(picks, folder, libraryActions, ask);
        const { imported, refused, list, archive } = outcome;
        const message = imported > 0 && t('info.import.done', { count: imported });
        if (message || refused.length > 0) await report(message, refused);
        if (archive && (await dialogs.attempt(() => trees.takeArchive(archive, folder.path))))
          navigate('TreeImport');
        if (list) await importList(list.picked, list.collection);
      }),

    importFolder: () =>
      whileBusy(async () => (await trees.pickFolder(folder.path)) && navigate('TreeImport')),

    replace: ({ id, title }) =>
      whileBusy(async () => {
        const [picked] = await device.picker.pick();
        if (!picked) return;
        try {
          await libraryActions.replaceFile(id, picked);
          report(t('info.import.replaced', { name: title }), []);
        } catch (error) {
          await picked.discard();
          report(null, [{ name: picked.name, error }]);
        }
      }),
  };
}
