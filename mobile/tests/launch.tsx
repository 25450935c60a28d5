import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { MemoryApi } from '../../test/fakes/memory-api';
import { scriptedSocket } from '../../test/fakes/scripted-socket';
import { NOW, STANDARD_SPACE } from '../../test/support/standard-space';
import { ServicesContext } from '../src/hooks/services';
import { LiveConnection } from '../src/services/live-connection';
import { serverPayments } from '../src/services/payments';

configure({ asyncUtilTimeout: 10_000 });
require('react-native-reanimated').useReducedMotion = () => false;

export const USER_ID = randomUUID();

/** An in-memory server with one space, hosted by `hostId`. */
export function serverWithSpace(hostId = randomUUID()) {
  const memory = new MemoryApi(NOW);
  memory.extra['GET /me/unread'] = () => ({ count: 0 });
  return { memory, space: memory.addSpace(hostId, STANDARD_SPACE) };
}

/** Starts the whole app, signed in, on stand-in services. */
export async function launch(initialUrl, memory, { socket = scriptedSocket(), payments } = {}) {
  await AsyncStorage.clear();
  await setItemAsync(
    'saleta.session',
    JSON.stringify({
      version: 1,
      state: {
        session: { userId: USER_ID, token: 'token', refreshToken: 'refresh' },
        toRevoke: [],
      },
    }),
  );
  const api = memory.as(USER_ID);
  const services = {
    api,
    live: new LiveConnection(socket.open),
    payments: payments ?? serverPayments(api, null),
  };
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}

export async function tap(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(matches.at(-1)));
}
