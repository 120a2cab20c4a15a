import { WebSocket } from 'ws';

const openWebSocket = (url) => new WebSocket(url);

/** Joins `/live`. `next()` resolves to the next message, or to `{ closed: code }`. */
export function listen({ url, openSocket = openWebSocket }, token) {
  const socket = openSocket(`${url.replace('http', 'ws')}/live`);
  const heard = [];
  const waiting = [];
  function hear(message) {
    if (message.type === 'beat') return;
    if (waiting.length > 0) waiting.shift()(message);
    else heard.push(message);
  }
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }) => hear(JSON.parse(data));
  socket.onclose = ({ code }) => hear({ closed: code });
  socket.onerror = () => {};

  return {
    next: async () => heard.shift() ?? new Promise((resolve) => waiting.push(resolve)),
    close: () => socket.close(),
  };
}
