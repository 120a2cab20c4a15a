export const PREVIEW_PIXELS = 192;

/** A thumbnail of a `sharp` image, as a data URL. */
export async function previewOf(image) {
  const jpeg = await image
    .resize(PREVIEW_PIXELS, PREVIEW_PIXELS, { fit: 'inside' })
    .jpeg({ quality: 65 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
