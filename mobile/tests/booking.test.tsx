import { screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Button, Linking, Platform } from 'react-native';
import { launch, serverWithSpace, tap } from './launch';

async function bookFromExplore() {
  await tap(/Sala Ipê/, 'link');
  await tap('Check availability');
  await tap(/^14:00/, 'radio');
  await tap('Continue');
  await tap(/Terms of Use/, 'checkbox');
  await tap(/Rental Contract/, 'checkbox');
  await tap(/^Pay R\$\s55.00/);
}

test("a guest books and pays, and Directions opens the phone's maps app", async () => {
  const { memory } = serverWithSpace();
  const payments = {
    Form: ({ onPresented }) => <Button title="Tap card" onPress={onPresented} />,
    createIntent: async (id) => ({ id, amount: memory.bookings[0].total }),
    confirm: async () => memory.step(memory.bookings[0], 'pay', 'system') && 'succeeded',
  };
  await launch('/', memory, { payments });
  await bookFromExplore();
  await tap(/Tap card/i);
  await screen.findByText('Confirmed');
  expect(memory.bookings).toMatchObject([
    {
      localTime: '14:00',
      expectedTotal: 5500,
      expectedEnd: '2027-02-22T18:00:00.000Z',
      key: expect.any(String),
    },
  ]);

  await tap('Directions');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=-23.5505,-46.6333',
        android: 'geo:0,0?q=-23.5505,-46.6333',
      }),
    ),
  );
});

test("with no payment form handed in, paying says that payments aren't set up", async () => {
  const { memory } = serverWithSpace();
  await launch('/', memory);
  await bookFromExplore();
  await screen.findByText(/^Payments aren't set up/);
  expect(memory.bookings).toMatchObject([{ status: 'awaiting_payment' }]);
});

test('signing out tells the server and empties the keychain', async () => {
  const { memory } = serverWithSpace();
  const revoke = (memory.extra['POST /auth/revoke'] = jest.fn());
  await launch('/account', memory);
  await tap('Sign out');
  await waitFor(async () =>
    expect(JSON.parse(await getItemAsync('saleta.session')).state).toEqual({
      session: null,
      toRevoke: [],
    }),
  );
  expect(revoke.mock.calls[0][0].body).toEqual({ refreshToken: 'refresh' });
});

test('legal texts render as Markdown', async () => {
  await launch('/legal/terms', serverWithSpace().memory);
  expect(await screen.findByText('Rules')).toBeOnTheScreen();
});
