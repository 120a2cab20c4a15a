import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop.js';
import { judgePicked, refuseUnlessList } from '../../../domain/library/fileTypes.js';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';
import { SCRATCH } from '../../services/storage/scratch.js';

/** Moves a picked list to where its preview reads it, and gives that path. */
export async function stageList({ ids }, file, check = noop) {
  const path = `${SCRATCH}/${ids.next()}`;
  try {
    refuseUnlessList(await judgePicked(file));
    check(file);
    await file.moveTo(path);
  } finally {
    await file.discard();
  }
  return path;
}

/** Gives the function that takes a picked file to the import preview. */
export function useListImport() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  return (file, collection) =>
    dialogs.attempt(async () => {
      const path = await stageList(device, file);
      navigation.push('ListImport', { collection, path, filename: file.name });
    });
}
