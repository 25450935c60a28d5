import type { NotificationKind } from '@saleta/core/contracts/account';
import { shorten } from '@saleta/core/text';
import { type Language, say } from '@saleta/core/wording/language';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { users } from '../../db/tables/accounts';
import type { Job } from '../../jobs/queue';

export interface Notice {
  kind: NotificationKind;
  /** The screen that it is about. */
  url: string;
  push: boolean;
  email: boolean;
  word(language: Language): { title: string; body: string };
}

const PUSH_BODY_LENGTH = 300;
const MAIL_FOOTER = [
  'Open Saleta to see it. You can turn these e-mails off under Notifications in the app.',
  'Abra o Saleta para ver. Você pode desligar estes e-mails em Notificações, no app.',
] as const;

/** The jobs that send a notice on the channels that the user left on. Mail waits until her address is proved. */
export async function deliveriesOf(db: Db, userId: string, notice: Notice): Promise<Job[]> {
  if (!notice.push && !notice.email) return [];
  const user = found(
    await prepared(db, 'get_recipient', () =>
      db
        .select({
          email: users.email,
          emailVerified: users.emailVerified,
          language: users.language,
          notifications: users.notifications,
          hasDevice: sql<boolean>`exists (select from device_tokens where user_id = users.id)`,
        })
        .from(users)
        .where(eq(users.id, arg('userId'))),
    ).execute({ userId }),
  );
  const wanted = user.notifications[notice.kind];
  const { title, body } = notice.word(user.language);
  const jobs: Job[] = [];
  if (notice.push && wanted.push && user.hasDevice)
    jobs.push({
      name: 'send-push',
      payload: { userId, title, body: shorten(body, PUSH_BODY_LENGTH), url: notice.url },
    });
  if (notice.email && wanted.email && user.email && user.emailVerified)
    jobs.push({
      name: 'send-mail',
      payload: {
        to: user.email,
        subject: title,
        text: `${body}\n\n${say(MAIL_FOOTER, user.language)}`,
      },
    });
  return jobs;
}
