import { makeOrganization, sharedBackend, until } from '../../../backend/test/support/index.js';
import { isBeingRead } from '../../../domain/library/newDocument.js';
import { uploadPath } from '../../support/documents.mjs';
import { openApp, when } from '../support/index.mjs';

const backend = await sharedBackend();

/** A new organization, with `upload` as its admin and `open(role)` for a device. */
export async function makeLibrary(t) {
  const org = await makeOrganization(backend);
  return {
    ...org,
    upload: async (query, bytes) => (await org.admin.post(uploadPath(query), bytes)).body,
    open: (role, device) => openApp(t, { backend, device, as: org[role] }),
  };
}

/** Waits until the server has read `count` documents and the device holds all of each. */
export const allArrived = (app, count) =>
  when(app.documentFiles, ({ readiness, copies }) => {
    const read = [...copies.values()].every(({ document }) => !isBeingRead(document));
    return read && !readiness.busy && readiness.total === count && readiness.present === count;
  });

export const copyOf = (app, { id }) => app.documentFiles.getState().copies.get(id);

export const search = (app, query) => app.documentSearch.actions.searchOf().everywhere(query);

export const found = (app, query) => until(() => search(app, query).results[0]);
