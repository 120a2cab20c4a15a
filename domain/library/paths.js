const namesIn = (path) =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean);

export const cleanPath = (path) => namesIn(path).join('/');

export const joinPath = (parent, name) => (parent ? `${parent}/${name}` : name);

export const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1);

/** Whether `path` is the folder `outer` or lies somewhere in it. */
export const isWithin = (path, outer) => !outer || path === outer || path.startsWith(`${outer}/`);

/** Every folder from the top level down to `path`. */
export const trailTo = (path) => (path ? [...trailTo(parentOf(path)), path] : ['']);
