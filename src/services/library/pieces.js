import { localPathOf, localStemOf } from '../../../domain/kinds/library.js';
import { isLayer, MIME } from '../../../domain/library/fileTypes.js';
import { DERIVED } from '../../../domain/library/newDocument.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';
import { extensionOf } from '../offline/fileIndex.js';

function filesOf(document) {
  const { remoteKey, file, sizeBytes } = document;
  const route = `/documents/${remoteKey}`;
  const beside = DERIVED.filter((kind) => document[kind]);
  return [
    { path: localPathOf(document), sizeBytes, route, blob: file },
    ...beside.map((kind) => ({
      path: `${localStemOf(document)}.${document[kind].key}.${kind}`,
      sizeBytes: document[kind].sizeBytes,
      route: `${route}/parts/${document[kind].key}`,
      blob: document[kind],
    })),
  ];
}

/**
 * What a device keeps of a document: its file first, then its page texts and previews once the
 * server has made them. There is nothing to fetch until its file has been uploaded.
 */
export const itemOf = oncePerRecord((document) => ({
  id: document.id,
  files: filesOf(document),
  paused: !document.file,
  document,
}));

const opensAlike = (mime, other) => mime && isLayer(mime) === isLayer(other);

/**
 * What can be opened of a document. Until a new file is whole, and the server has seen it open, this
 * is the `outdated` one.
 */
export const copyOf = oncePerRecord(({ item: { document }, missing, whole, older }) => {
  const usable = [...whole, ...older];
  const proven = localStemOf({ ...document, fileId: document.provenFileId });
  const path = [...older.filter((each) => each.startsWith(proven)), ...usable].find((each) =>
    opensAlike(MIME[extensionOf(each)], document.mime),
  );
  if (!path) return { document, missing };
  const stem = path.slice(0, path.lastIndexOf('.'));
  const beside = (kind) => usable.find((each) => each.startsWith(stem) && each.endsWith(kind));
  return {
    document,
    missing,
    path,
    mime: MIME[extensionOf(path)],
    fileId: extensionOf(stem),
    outdated: path !== localPathOf(document),
    textPath: beside('text'),
    previewPath: beside('preview'),
    reducedPath: beside('reduced'),
  };
});
