import { FakeClock } from '../../../dev/fakes/FakeClock';
import { ChangeHintSocket } from '../../../src/adapters/sync/ChangeHintSocket';

class FakeSocket {
  send = jest.fn();
  close = jest.fn();
  onopen?: () => void;
  onerror?: () => void;
  onclose?: (event: { code: number }) => void;
  onmessage?: (event: { data: string }) => void;
}

function openHintSocket() {
  const clock = new FakeClock(0);
  const onChangeHint = jest.fn();
  const createSocket = jest.fn(() => new FakeSocket());
  const hintSocket = new ChangeHintSocket(
    createSocket as never,
    clock,
    'token',
    onChangeHint,
  );
  hintSocket.openConnection();
  const socket: FakeSocket = createSocket.mock.results[0]!.value;
  return { clock, onChangeHint, createSocket, hintSocket, socket };
}

test('the token is the first message', () => {
  const { socket } = openHintSocket();

  socket.onopen!();

  expect(socket.send.mock.calls).toEqual([['token']]);
});

test.each([
  ['{"type":"ready"}', 1],
  ['{"type":"change"}', 1],
  ['{"type":"heartbeat"}', 0],
  ['<html>', 0],
])('the message %s gives %i hints', (data, expectedCount) => {
  const { socket, onChangeHint } = openHintSocket();

  socket.onmessage!({ data });

  expect(onChangeHint).toHaveBeenCalledTimes(expectedCount);
});

test('a lost connection is reopened once, after a delay', () => {
  const { socket, clock, createSocket } = openHintSocket();
  socket.onerror!();
  socket.onclose?.({ code: 1006 });
  expect(createSocket).toHaveBeenCalledTimes(1);

  clock.advanceTime(2000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('a connection is closed 60 seconds after its last message', () => {
  const { socket, clock } = openHintSocket();
  clock.advanceTime(25_000);
  socket.onmessage!({ data: '{"type":"heartbeat"}' });
  clock.advanceTime(59_999);
  expect(socket.close).not.toHaveBeenCalled();

  clock.advanceTime(1);

  expect(socket.close).toHaveBeenCalled();
});

test('a refused token gives one hint and no reconnection', () => {
  const { socket, clock, createSocket, onChangeHint } = openHintSocket();

  socket.onclose!({ code: 4401 });
  clock.advanceTime(600_000);

  expect(onChangeHint).toHaveBeenCalledTimes(1);
  expect(createSocket).toHaveBeenCalledTimes(1);
});

test('a connection that opens after closeConnection never receives the token', () => {
  const { socket, hintSocket } = openHintSocket();
  hintSocket.closeConnection();

  socket.onopen!();

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(2);
});
