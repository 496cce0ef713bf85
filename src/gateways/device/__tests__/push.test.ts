import { EventEmitter } from 'node:events';

import { createSocketPush } from '../push';

const MESSAGE = { id: 'message-1', kind: 'leads_assigned', recordId: null, recordCount: 3 };

function subscribeToPush() {
  const socket = new EventEmitter();
  const emitEvent = jest.fn(async () => 'member:1');
  const push = createSocketPush({
    connect: jest.fn(),
    emitEvent,
    subscribeToEvent(eventName, handler) {
      socket.on(eventName, handler);
      return () => socket.off(eventName, handler);
    },
  });
  const listener = jest.fn();
  return { push, socket, emitEvent, listener, unsubscribe: push.onMessage(listener) };
}

test("register resolves to the server's token", async () => {
  expect(await subscribeToPush().push.register()).toBe('member:1');
});

test('a reconnection registers again', () => {
  const { socket, emitEvent } = subscribeToPush();

  socket.emit('connect');

  expect(emitEvent).toHaveBeenCalledWith('push:register');
});

test('a repeated message is delivered once and acknowledged', () => {
  const { socket, emitEvent, listener } = subscribeToPush();

  socket.emit('push', MESSAGE);
  socket.emit('push', MESSAGE);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
  expect(emitEvent).toHaveBeenCalledWith('push:acknowledge', 'message-1');
});

test('a message without a listener is not acknowledged', () => {
  const { socket, emitEvent, unsubscribe } = subscribeToPush();

  unsubscribe();
  socket.emit('push', MESSAGE);

  expect(emitEvent).not.toHaveBeenCalled();
});
