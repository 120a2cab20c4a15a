import { setTimeout as sleep } from 'node:timers/promises';

const cut = () => Promise.reject(new TypeError('Network request failed'));

/**
 * Puts a bad radio link between a device and the backend. A request that the device gave up on may
 * land in `stragglers`, to be delivered at any later time. Returns the function that mends the link.
 */
export function spoilLink(network, dice, stragglers) {
  const { fetch: send, openSocket } = network;
  const deliver = async (url, { signal, ...request }) => (await fetch(url, request)).arrayBuffer();
  const faults = {
    lostRequest: cut,
    lostReply: (...request) => deliver(...request).then(cut),
    repeat: (...request) => deliver(...request).then(() => send(...request)),
    slowReply: async (...request) => sleep(dice.below(30), await send(...request)),
    straggler(...request) {
      stragglers.push(() => deliver(...request));
      return cut();
    },
  };
  network.fetch = (...request) =>
    (dice.below(3) ? send : dice.pick(Object.values(faults)))(...request);
  network.openSocket = (url) => {
    const socket = openSocket(url);
    return socket.prependListener('message', () => dice.below(8) || socket.terminate());
  };
  return () => Object.assign(network, { fetch: send, openSocket });
}
