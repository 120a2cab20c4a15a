/** For files that serve one action. Each start empties it, since the app can be ended at any time. */
export const SCRATCH = 'scratch';

/** Hands `content` to the share sheet as the file `name`. `about` is `{ mime, title }`. */
export async function shareAsFile({ files, sharing }, name, content, about) {
  await files.write(`${SCRATCH}/${name}`, content);
  await sharing.share(`${SCRATCH}/${name}`, about);
}
