import { PbfReader } from 'pbf';
import { switches } from '../panel/switches.js';
import { network } from './network.js';
import { createPackDownloader } from './packDownloader.js';
import { packStorage } from './packStorage.js';

async function fetchBytes(url, signal) {
  const response = await network.fetch(url, { signal });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.arrayBuffer();
}

async function fetchTiles(urls, signal) {
  const tiles = urls.map((url) => url.match(/(\d+\/\d+\/\d+)\.pbf$/)[1]);
  const pack = await fetchBytes(new URL(`/tiles/pack?tiles=${tiles}`, urls[0]).href, signal);
  const readTile = (_field, bodies, reader) => bodies.push(reader.readBytes().slice().buffer);
  return new PbfReader(pack).readFields(readTile, []);
}

/** A style or a tile: from a downloaded pack, else from the network if there is one. */
export async function fetchMapResource(url, signal) {
  const [packed] = await packStorage.read([url]);
  return packed ?? fetchBytes(url, signal);
}

async function write(pairs) {
  const { freeBytes } = switches.getState();
  if (pairs.some(([, body]) => body.byteLength > freeBytes)) throw new Error('The disk is full');
  await packStorage.write(pairs);
}

export const createMapPacks = () =>
  createPackDownloader({ ...packStorage, write }, { fetchBytes, fetchTiles });
