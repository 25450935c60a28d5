import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { scriptedSocket } from '../../test/fakes/scripted-socket';
import { NOW } from '../../test/support/standard-space';
import { config } from '../src/lib/config';
import { pushToken } from '../src/lib/push';
import { LiveConnection } from '../src/services/live-connection';
import { USER_ID, launch, serverWithSpace, tap } from './launch';

function serverWithThread() {
  const { memory, space } = serverWithSpace();
  const id = randomUUID();
  const messages = [];
  memory.extra['GET /threads/:id'] = () => ({
    id,
    spaceId: space.id,
    guestId: USER_ID,
    hostId: space.hostId,
    spaceTitle: space.title,
    other: space.host,
    lastMessage: null,
    lastMessageAt: NOW,
    unread: {},
  });
  memory.extra['GET /threads/:id/messages'] = ({ query }) => ({
    items: messages.slice(messages.findIndex((message) => message.id === query.after) + 1),
    nextCursor: null,
  });
  function store(fields) {
    const seq = messages.length + 1;
    messages.push({
      id: randomUUID(),
      threadId: id,
      seq,
      body: `message ${seq}`,
      senderId: space.hostId,
      clientId: null,
      bookingId: null,
      update: null,
      createdAt: NOW,
      ...fields,
    });
    return { type: 'message', message: messages.at(-1) };
  }
  return { memory, store, url: `/threads/${id}` };
}

const showsMessages = (count) =>
  waitFor(() =>
    expect(screen.getAllByText(/^message \d/).map((text) => text.props.children)).toEqual(
      Array.from({ length: count }, (_, index) => `message ${index + 1}`),
    ),
  );

test('repeats, gaps and drops leave every message once, in order', async () => {
  const { memory, store, url } = serverWithThread();
  const socket = scriptedSocket();
  store();
  await launch(url, memory, { socket });
  await showsMessages(1);

  const [second, , fourth] = [store(), store(), store()];
  await act(async () => socket.connections[0].play(second, second, fourth));
  await showsMessages(4);

  await act(async () => socket.connections[0].play('close'));
  store();
  await showsMessages(5);
  expect(socket.connections).toHaveLength(2);
});

test('a failed send waits for the user, and is retried with the same clientId', async () => {
  const { memory, store, url } = serverWithThread();
  const socket = scriptedSocket();
  await launch(url, memory, { socket });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'message 1');
  await tap('Send');
  await act(async () => socket.connections[0].play('close'));
  await waitFor(() => expect(socket.connections).toHaveLength(2));
  expect(socket.connections[1].sent).toEqual([]);

  await tap(/Not sent/);
  expect(socket.connections[1].sent).toEqual(socket.connections[0].sent);
  await act(async () =>
    socket.connections[1].play(
      store({ senderId: USER_ID, clientId: socket.connections[0].sent[0].clientId }),
    ),
  );
  await waitFor(() => expect(screen.queryByText(/Sending|Not sent/)).toBeNull());
  await showsMessages(1);
});

test('reconnection backs off, up to 30 seconds', async () => {
  jest.useFakeTimers();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const socket = scriptedSocket(...Array(8).fill(['close']));
  const live = new LiveConnection(socket.open);
  live.start({ freshToken: async () => 'token', onConnect() {}, onFrame() {} });
  await jest.advanceTimersByTimeAsync(200_000);
  random.mockRestore();
  expect(
    socket.connections.slice(1).map(({ at }, index) => at - socket.connections[index].at),
  ).toEqual([500, 1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

describe('push', () => {
  const tapped = (url) => ({ notification: { request: { content: { data: { url } } } } });

  test('the token is registered, and the push that launched the app opens its screen', async () => {
    const { memory, url } = serverWithThread();
    const register = (memory.extra['POST /device-tokens'] = jest.fn());
    notifications.getLastNotificationResponse.mockReturnValueOnce(tapped(url));
    await launch('/', memory);
    await screen.findByText('Ask about the space');
    expect(register.mock.calls[0][0].body).toEqual({
      token: 'ExponentPushToken[phone]',
      platform: Platform.OS,
    });
  });

  test('a tap while the app runs opens only a booking or a thread', async () => {
    const { memory, url } = serverWithThread();
    await launch('/', memory);
    await screen.findByText('Sala Ipê');
    const [onTap] = notifications.addNotificationResponseReceivedListener.mock.calls.at(-1);
    await act(async () => onTap(tapped('/settings/delete')));
    expect(screen.queryByText('Delete account')).toBeNull();
    await act(async () => onTap(tapped(url)));
    await screen.findByText('Ask about the space');
  });

  test('there is no token in Expo Go, without permission, or without a push project', async () => {
    isRunningInExpoGo.mockReturnValueOnce(true);
    expect(await pushToken()).toBeNull();
    notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await pushToken()).toBeNull();
    const unset = jest.replaceProperty(config, 'pushProjectId', undefined);
    expect(await pushToken()).toBeNull();
    unset.restore();
  });
});
