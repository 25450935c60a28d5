import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { at, refusal } from '../../test/support/client';
import { operator } from './operator';
import { useWorld } from './world';

const world = useWorld();

test('a new version must be accepted again, and a booking can still show the one it accepted', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const earlier = await guest.book(space, at('09:00'));
  const [en, pt, latin1] = ['en.md', 'pt.md', 'latin1.md'].map((name) =>
    join(world.mediaDir, name),
  );
  await Promise.all([
    writeFile(en, '# New terms'),
    writeFile(pt, '\ufeff# Novas condições\r\n'),
    writeFile(latin1, '# Condições', 'latin1'),
  ]);
  const publish = (portuguese) =>
    operator(world, 'publish-legal', 'terms', '1.1', '--en', en, '--pt', portuguese);

  expect(await publish(latin1)).toMatchObject({
    code: 1,
    output: expect.stringContaining('UTF-8'),
  });
  expect((await publish(pt)).code).toBe(0);
  expect(await publish(pt)).toMatchObject({
    code: 1,
    output: expect.stringContaining('already published'),
  });

  expect(await guest.get('/legal/terms', {}, { 'accept-language': 'pt-BR' })).toMatchObject({
    version: '1.1',
    body: '# Novas condições',
  });
  expect((await refusal(guest.book(space, at('14:00')))).code).toBe('legal_outdated');
  expect((await guest.book(space, at('14:00'), { termsVersion: '1.1' })).termsVersion).toBe('1.1');
  expect((await guest.get('/legal/terms', { version: earlier.termsVersion })).body).toContain(
    '# Terms of Use',
  );
});
