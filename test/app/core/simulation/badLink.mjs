import { weakenLink } from '../../../support/weakLink.mjs';

const cut = () => Promise.reject(new TypeError('Network request failed'));

/**
 * Puts a bad radio link between a device and the backend: slow, dropping, and unreliable in each
 * request. One that the device gave up on may land in `stragglers`, to be delivered at any later
 * time. Returns the function that mends the link.
 */
export function spoilLink(network, { dice, stragglers, world: { far, wait, speedUp } }) {
  const { fetch: send, openSocket } = network;
  const deliver = async (url, { signal, ...request }) =>
    (await far.fetch(url, request)).arrayBuffer();
  const faults = {
    lostRequest: cut,
    lostReply: (...request) => deliver(...request).then(cut),
    repeat: (...request) => deliver(...request).then(() => send(...request)),
    slowReply: (...request) => send(...request).finally(() => wait(dice.below(3000))),
    straggler(...request) {
      stragglers.push(() => deliver(...request));
      return cut();
    },
  };
  network.fetch = (...request) =>
    (dice.below(5) ? send : dice.pick(Object.values(faults)))(...request);
  const weak =
    dice.below(2) === 0 &&
    weakenLink(network, {
      kbit: dice.pick([32, 100, 1000]) * speedUp,
      roundTripMs: 600 / speedUp,
      dropAfterMs: () => (5000 + dice.below(20_000)) / speedUp,
    });
  return () => {
    if (weak) weak.mend();
    Object.assign(network, { fetch: send, openSocket });
  };
}
