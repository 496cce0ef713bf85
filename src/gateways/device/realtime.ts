import { io } from 'socket.io-client';

import type { RealtimeGateway } from '../realtime';

export function createSocketRealtime(apiUrl: string): RealtimeGateway {
  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 30_000,
  });
  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
      return () => socket.disconnect();
    },
    emitEvent: (eventName, ...args) => socket.emitWithAck(eventName, ...args),
    subscribeToEvent(eventName, listener) {
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },
  };
}
