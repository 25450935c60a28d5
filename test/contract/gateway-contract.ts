import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

/**
 * What Saleta relies on from a `PaymentGateway`. Call it from a test file with your adapter, pointed
 * at the provider's sandbox, and with what the guest and the provider's dashboard would do:
 *
 * - `pay(intentId)` and `decline(intentId)` present a good and a refused card, and never throw.
 * - `ledger(intentId)` gives `{ charged, refunded }` in centavos.
 */
export function gatewayContract({ gateway, pay, decline, ledger }) {
  async function opened() {
    const intent = { id: randomUUID(), amount: 16484 };
    await Promise.all([gateway.open(intent), gateway.open(intent)]);
    return intent.id;
  }

  test('an intent is open until it is paid, even one that was never opened', async () => {
    expect([
      (await gateway.check(await opened())).state,
      (await gateway.check(randomUUID())).state,
    ]).toEqual(['open', 'open']);
  });

  test('it is charged once, for its amount, and says when', async () => {
    const id = await opened();
    await Promise.all([pay(id), pay(id)]);
    await gateway.open({ id, amount: 16484 });
    expect(await gateway.check(id)).toMatchObject({
      state: 'charged',
      chargedAt: expect.any(Date),
    });
    expect(await ledger(id)).toEqual({ charged: 16484, refunded: 0 });
  });

  test('a decline can be retried', async () => {
    const id = await opened();
    await decline(id);
    expect((await gateway.check(id)).state).toBe('declined');
    await pay(id);
    expect((await gateway.check(id)).state).toBe('charged');
  });

  test("a voided intent can't be charged, even if it is opened afterwards", async () => {
    for (const id of [await opened(), randomUUID()]) {
      expect([await gateway.void(id), await gateway.void(id)]).toEqual(['voided', 'voided']);
      await gateway.open({ id, amount: 16484 });
      await pay(id);
      expect((await ledger(id)).charged).toBe(0);
    }
  });

  test('when a void and a charge race, the void says which won', async () => {
    for (let round = 0; round < 10; round++) {
      const id = await opened();
      const [, outcome] = await Promise.all([pay(id), gateway.void(id)]);
      expect((await ledger(id)).charged).toBe(outcome === 'charged' ? 16484 : 0);
    }
  });

  test('parts of a charge are refunded, each once', async () => {
    const intentId = await opened();
    await pay(intentId);
    const [first, second] = [5000, 1484].map((amount) => ({ id: randomUUID(), intentId, amount }));
    await Promise.all([first, first, second].map((refund) => gateway.refund(refund)));
    expect(await ledger(intentId)).toEqual({ charged: 16484, refunded: 6484 });
    expect(await gateway.void(intentId)).toBe('charged');
  });
}
