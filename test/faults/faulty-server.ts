/** The dev server, with a gateway, mail and push that misbehave while `POST /faults` has them on. */
import { createDevServer } from '../../dev/server/create';

const { app, gateway, outbox, context } = await createDevServer(process.env);
let faulty = false;

function sabotage(service, method) {
  const real = service[method].bind(service);
  service[method] = async (...args) => {
    const roll = faulty ? Math.random() : 1;
    if (roll < 0.15) throw new Error('refused');
    const result = await real(...args);
    if (roll < 0.3) throw new Error('done, but the reply was lost');
    if (roll < 0.32) await new Promise(() => undefined);
    return result;
  };
}

for (const method of ['open', 'check', 'void', 'refund']) sabotage(gateway, method);
sabotage(outbox.mailer, 'send');
sabotage(outbox.pusher, 'send');

app.post('/faults', async ({ body }) => ({ on: (faulty = body.on) }));
await app.listen({ host: '127.0.0.1', port: context.settings.PORT });
