import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc');

/**
 * Frees the buffers that a transfer has just used up. They lie outside the heap, so V8 would let
 * 50 MB of them pile up first. Only young objects are collected, which is quick.
 */
export const freeBuffers = () => collect({ type: 'minor' });
