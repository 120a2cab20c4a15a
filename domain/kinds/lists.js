export const LISTS_FOLDER = 'lists';

/** An imported list. It exists only in a device's queue, and its file holds rows for its `target`. */
export const lists = {
  icon: 'list-outline',
  name: ({ title }) => title,
  patches: ({ target }) => target,
  upload: ({ id, target, title }) => ({
    filePath: `${LISTS_FOLDER}/${id}.json`,
    route: `/admin/import/${target}/rows`,
    query: { filename: title, importId: id },
    expects: 'imported',
  }),
};
