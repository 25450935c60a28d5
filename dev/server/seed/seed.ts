import type { Context } from '@saleta/backend/context';
import { users } from '@saleta/backend/db/tables/accounts';
import { threads } from '@saleta/backend/db/tables/chat';
import { sweep } from '@saleta/backend/jobs/sweep';
import { updateProfile } from '@saleta/backend/services/accounts/profile';
import { revokeSession } from '@saleta/backend/services/accounts/sessions';
import { signUp } from '@saleta/backend/services/accounts/sign-in';
import { sendMessage } from '@saleta/backend/services/chat/messages';
import { openThread } from '@saleta/backend/services/chat/threads';
import { setPayoutKey } from '@saleta/backend/services/earnings/business';
import { earningsOf } from '@saleta/backend/services/earnings/earnings';
import { recordPayout } from '@saleta/backend/services/earnings/payouts';
import { addPhoto, createSpace, setSpaceStatus } from '@saleta/backend/services/spaces/editing';
import type { Space } from '@saleta/core/contracts/spaces';
import { jobsDone } from '../controls';
import type { DevServer } from '../create';
import { seedHistory } from './history';
import { LISTINGS } from './listings';
import { nth } from './nth';
import { GUESTS, HOSTS, LOGINS, PASSWORD, type SamplePerson } from './people';
import { PICTURES_PER_SPACE, type PictureSource, drawnPictures, picturesFrom } from './pictures';
import { detailsOf } from './space-details';

async function addPerson(context: Context, { email, ...profile }: SamplePerson): Promise<string> {
  const { user, refreshToken } = await signUp(
    context,
    { email, password: PASSWORD, language: 'en' },
    { address: '127.0.0.1', device: null },
  );
  await revokeSession(context, refreshToken);
  await updateProfile(context, user.id, { ...profile, phone: '+5511900000000' });
  return user.id;
}

async function addHost(
  context: Context,
  name: keyof typeof HOSTS,
  firstIndex: number,
  picture: PictureSource,
): Promise<Space[]> {
  const hostId = await addPerson(context, HOSTS[name]);
  return Promise.all(
    LISTINGS[name].map(async (listing, offset) => {
      const index = firstIndex + offset;
      const { id } = await createSpace(
        context,
        hostId,
        detailsOf(listing, HOSTS[name].city, index),
      );
      for (let view = 0; view < PICTURES_PER_SPACE; view++)
        await addPhoto(context, hostId, id, await picture(listing[0], index, view));
      return setSpaceStatus(context, hostId, id, 'published');
    }),
  );
}

async function addConversation(context: Context, space: Space, guestId: string): Promise<void> {
  const thread = await openThread(context, { id: guestId, language: 'en' }, space.id);
  const lines = [
    'Oi, Helena! Tem onde o paciente esperar se chegar mais cedo?',
    'Tem sim, Camila. A recepção abre às 7h30 e avisa você pelo interfone.',
  ];
  for (const [turn, body] of lines.entries())
    await sendMessage(
      context,
      { id: nth([guestId, space.hostId], turn), language: 'en' },
      { type: 'send', threadId: thread.id, body },
    );
}

async function payEarlierMonths(context: Context, hostId: string): Promise<void> {
  await setPayoutKey(context, hostId, { kind: 'email', key: LOGINS.host, password: PASSWORD });
  const { balance, owed } = await earningsOf(context, hostId, undefined);
  await recordPayout(context.db, {
    hostId,
    amount: balance - owed,
    reference: 'PIX-0001',
    paidAt: new Date(),
  });
}

/** Fills a database that has no users with sample data. */
export async function seedOnce(server: DevServer, photosFolder?: string): Promise<void> {
  const { context, clock, outbox } = server;
  if ((await context.db.$count(users)) > 0) return;
  const picture = photosFolder ? await picturesFrom(photosFolder) : drawnPictures;
  console.log('Adding sample data…');

  clock.heldAt = new Date(Date.now() - 300 * 86_400_000);
  const guestIds = await Promise.all(GUESTS.map((guest) => addPerson(context, guest)));
  const clinic = await addHost(context, 'clinic', 0, picture);
  const others: Space[] = [];
  for (const name of ['saoPaulo', 'rio', 'beloHorizonte', 'manaus'] as const)
    others.push(...(await addHost(context, name, clinic.length + others.length, picture)));
  await seedHistory(server, clinic, others, guestIds);

  clock.heldAt = null;
  await sweep(context);
  await jobsDone(context);
  await context.db.update(users).set({ emailVerified: true });
  await context.db.update(threads).set({ guestUnread: 0, hostUnread: 0 });
  await addConversation(context, nth(clinic, 0), nth(guestIds, 0));
  await payEarlierMonths(context, nth(clinic, 0).hostId);
  await jobsDone(context);
  outbox.mails.length = 0;
}
