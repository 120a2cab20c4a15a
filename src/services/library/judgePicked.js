import { HEAD_BYTES, judgeFile, judgeSize } from '../../../domain/library/fileTypes.js';

/** The type of a picked file. One that is too large is refused before any of it is read. */
export async function judgePicked({ name, sizeBytes, read }) {
  judgeSize(sizeBytes);
  return judgeFile({ name, sizeBytes, head: await read({ offset: 0, length: HEAD_BYTES }) });
}
