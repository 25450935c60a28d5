import { afterAll, beforeAll, beforeEach } from 'vitest';
import { NOW } from '../../test/support/client';
import { startServer } from '../../test/support/server';

/** One server for the file. Each test starts at NOW, with a new host and a new guest. */
export function useWorld(env, parts) {
  const world = {};
  beforeAll(async () => {
    Object.assign(world, await startServer(env, parts));
  });
  beforeEach(async () => {
    world.clock.heldAt = new Date(NOW);
    [world.host, world.guest] = await Promise.all([
      world.visitor.signUp({ name: 'Helena' }),
      world.visitor.signUp({ name: 'Gabriel' }),
    ]);
  });
  afterAll(() => world.stop());
  return world;
}
