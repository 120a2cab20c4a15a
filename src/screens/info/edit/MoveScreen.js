import { useMemo, useState } from 'react';
import { parentOf } from '../../../../domain/library/paths.js';
import { Button, ButtonRow, EmptyState, Screen, useBackButton } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Breadcrumbs } from '../list/Breadcrumbs.js';
import { CardList } from '../list/CardList.js';
import { FolderRow } from '../list/FolderRow.js';

/** Walks the folders to the place where `editing.moving` shall go. */
export function MoveScreen({ tree, from, editing }) {
  const { t } = useText();
  const { moving, cancelMove } = editing;
  const [wanted, setWanted] = useState(from);
  const { path, folders } = tree.get(wanted) ?? tree.get('');
  useBackButton(true, cancelMove);

  const sections = useMemo(() => {
    const items = folders.filter((folder) => !moving.some((entry) => entry.path === folder.path));
    return [{ key: 'folders', kind: 'folder', title: t('info.section.folders'), items }];
  }, [t, folders, moving]);
  const alreadyHere = moving.every((entry) => (entry.folder ?? parentOf(entry.path)) === path);
  const addFolder = async () => setWanted((await editing.addFolder(path)) || path);

  return (
    <Screen
      scroll={false}
      title={t('info.moveTo')}
      subtitle={t('info.moving', { count: moving.length, name: moving[0].name ?? moving[0].title })}
      onBack={cancelMove}
      header={<Breadcrumbs path={path} onFolder={setWanted} />}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('info.newFolder')} onPress={addFolder} />
          <Button
            label={t('info.moveHere')}
            disabled={alreadyHere}
            onPress={() => editing.moveTo(path)}
          />
        </ButtonRow>
      }
    >
      {sections[0].items.length > 0 ? (
        <CardList
          topic={path}
          sections={sections}
          renderRow={(folder) => (
            <FolderRow folder={folder} onPress={() => setWanted(folder.path)} />
          )}
        />
      ) : (
        <EmptyState icon="folder-open" title={t('info.none.subfolders')} />
      )}
    </Screen>
  );
}
