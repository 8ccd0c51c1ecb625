import { act } from '@testing-library/react-native';

/** Stands in for WebSocket. The list gains each socket that the app opens from now on. */
export function fakeSockets() {
  const sockets = [];
  globalThis.WebSocket = function (url) {
    const socket = {
      url,
      sent: [],
      closed: false,
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: () => (socket.closed = true),

      receive: (event, data = {}) =>
        act(async () => socket.onmessage({ data: JSON.stringify({ event, data }) })),
      drop: (code) => act(async () => socket.onclose({ code })),
      admit() {
        socket.onopen();
        return socket.receive('ready');
      },
    };
    sockets.push(socket);
    return socket;
  };
  return sockets;
}
