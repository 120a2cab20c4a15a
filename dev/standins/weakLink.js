const PACKET_BYTES = 1400;
// What the app's requests and the backend's replies carry beside their address and body.
const HEADER_BYTES = { up: 400, down: 700 };
const FRAME_BYTES = 6;

const sizeOf = (body) => new Blob([body ?? '']).size;

const pause = (ms, signal) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const stop = () => reject(signal.reason);
    signal.addEventListener('abort', stop);
    setTimeout(() => resolve(signal.removeEventListener('abort', stop)), ms);
  });

/**
 * A slow radio link in front of a `fetch` and an `openSocket`. Each direction carries `kbit` a
 * second, which its requests and sockets share packet by packet. `packedSize(bytes, response)` is
 * the size of a reply on the wire.
 */
export function createWeakLink(network, { kbit, roundTripMs = 600, packedSize = sizeOf }) {
  const moved = { up: 0, down: 0 };
  const freeAt = { up: 0, down: 0 };
  const underWay = new Set();

  function begin() {
    const flow = new AbortController();
    underWay.add(flow);
    return flow;
  }

  async function transmit(direction, total, signal, onPacket) {
    for (let done = 0; done < total;) {
      const size = Math.min(PACKET_BYTES, total - done);
      freeAt[direction] = Math.max(freeAt[direction], performance.now()) + (size * 8) / kbit;
      await pause(freeAt[direction] - performance.now(), signal);
      moved[direction] += size;
      done += size;
      onPacket?.(done);
    }
  }

  function trickle(bytes, total, signal, onEnd) {
    let given = 0;
    return new ReadableStream({
      start(stream) {
        transmit('down', total, signal, (done) => {
          const from = given;
          given = Math.round((bytes.length * done) / total);
          stream.enqueue(bytes.slice(from, given));
        })
          .then(() => stream.close())
          .catch((error) => stream.error(error))
          .finally(onEnd);
      },
    });
  }

  async function fetch(url, options = {}) {
    const flow = begin();
    const { signal } = flow;
    const end = () => underWay.delete(flow);
    options.signal?.addEventListener('abort', () => flow.abort(options.signal.reason));
    try {
      options.signal?.throwIfAborted();
      await transmit('up', HEADER_BYTES.up + sizeOf(url) + sizeOf(options.body), signal);
      await pause(roundTripMs / 2, signal);
      const response = await network.fetch(url, options);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await pause(roundTripMs / 2, signal);
      await transmit('down', HEADER_BYTES.down, signal);
      const body = trickle(bytes, packedSize(bytes, response), signal, end);
      return new Response(bytes.length > 0 ? body : null, response);
    } catch (error) {
      end();
      throw error;
    }
  }

  function openSocket(url) {
    const flow = begin();
    const far = network.openSocket(url);
    const last = { up: null, down: null };

    /** Messages keep their order, so a large one holds back those behind it. */
    function carry(direction, size, deliver, delayMs = roundTripMs / 2) {
      last[direction] = Promise.all([last[direction], pause(delayMs, flow.signal)])
        .then(() => transmit(direction, size, flow.signal))
        .then(deliver, () => {});
    }

    function end(code) {
      if (!underWay.delete(flow)) return;
      flow.abort();
      far.close();
      near.onclose?.({ code });
    }

    const near = {
      send: (data) => carry('up', FRAME_BYTES + sizeOf(data), () => far.send(data)),
      close: () => end(1000),
    };
    far.onopen = () => carry('down', HEADER_BYTES.down, () => near.onopen?.(), roundTripMs);
    far.onclose = ({ code }) => carry('down', FRAME_BYTES, () => end(code));
    far.onmessage = ({ data }) =>
      carry('down', FRAME_BYTES + sizeOf(data), () => near.onmessage?.({ data }));
    flow.signal.addEventListener('abort', () => end(1006));
    return near;
  }

  return {
    fetch,
    openSocket,
    /** The bytes that have crossed the link, whether or not they were of use. */
    moved,
    /** Breaks every request and socket. The phone reports no change of network. */
    drop: () => underWay.forEach((flow) => flow.abort(new TypeError('Network request failed'))),
  };
}
