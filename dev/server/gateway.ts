import { openPool } from '@saleta/backend/db/client';
import type { Clock } from '@saleta/backend/lib/clock';
import type { ChargeState, PaymentGateway } from '@saleta/backend/lib/gateway';
import { Problem } from '@saleta/core/problem';
import type pg from 'pg';
import { TEST_CARDS } from './test-cards';

const SCHEMA = `
  select pg_advisory_xact_lock(hashtext('test_gateway'));
  create schema if not exists test_gateway;
  create table if not exists test_gateway.intents (
    id uuid primary key, amount float8 not null, state text not null, charged_at timestamptz);
  create table if not exists test_gateway.refunds (
    id uuid primary key, intent_id uuid not null references test_gateway.intents, amount float8 not null);`;

interface Intent {
  state: ChargeState['state'];
  chargedAt: Date;
  charged: number;
  refunded: number;
}

/** A gateway that takes test cards. Its ledger is in PostgreSQL, so that it outlives a restart as a real one does. */
export class TestGateway implements PaymentGateway {
  private constructor(
    private readonly pool: pg.Pool,
    private readonly clock: Clock,
  ) {}

  static async connect(databaseUrl: string, clock: Clock): Promise<TestGateway> {
    const pool = openPool(databaseUrl, 4);
    await pool.query(SCHEMA);
    return new TestGateway(pool, clock);
  }

  async open({ id, amount }: { id: string; amount: number }): Promise<object> {
    await this.pool.query(
      `insert into test_gateway.intents values ($1, $2, 'open') on conflict do nothing`,
      [id, amount],
    );
    return {};
  }

  async check(intentId: string): Promise<ChargeState> {
    return (await this.read(intentId)) ?? { state: 'open' };
  }

  async void(intentId: string): Promise<'voided' | 'charged'> {
    const { rowCount } = await this.pool.query(
      `insert into test_gateway.intents as intent values ($1, 0, 'voided')
       on conflict (id) do update set state = 'voided' where intent.state <> 'charged'`,
      [intentId],
    );
    return rowCount ? 'voided' : 'charged';
  }

  /** It doesn't refuse to refund too much, so that tests would see it if the server asked for that. */
  async refund({
    id,
    intentId,
    amount,
  }: {
    id: string;
    intentId: string;
    amount: number;
  }): Promise<void> {
    await this.pool.query(
      'insert into test_gateway.refunds values ($1, $2, $3) on conflict do nothing',
      [id, intentId, amount],
    );
  }

  /** What the guest does on the provider's payment sheet. Any number but the test cards' is declined. */
  async presentCard(intentId: string, typed: string): Promise<ChargeState['state']> {
    const number = typed.replace(/\D/g, '');
    const [outcome = 'declined'] =
      Object.entries(TEST_CARDS).find(([, card]) => card === number) ?? [];
    await this.pool.query(
      `update test_gateway.intents set state = $2, charged_at = $3 where id = $1 and state not in ('charged', 'voided')`,
      [intentId, outcome, outcome === 'charged' ? this.clock.now() : null],
    );
    return (await this.known(intentId)).state;
  }

  async ledgerOf(intentId: string): Promise<{ charged: number; refunded: number }> {
    const { charged, refunded } = await this.known(intentId);
    return { charged, refunded };
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async read(intentId: string): Promise<Intent | undefined> {
    const { rows } = await this.pool.query<Intent>(
      `select state, charged_at as "chargedAt", case when state = 'charged' then amount else 0 end as charged,
         (select coalesce(sum(amount), 0) from test_gateway.refunds where intent_id = $1) as refunded
       from test_gateway.intents where id = $1`,
      [intentId],
    );
    return rows[0];
  }

  private async known(intentId: string): Promise<Intent> {
    const intent = await this.read(intentId);
    if (!intent) throw new Problem('not_found');
    return intent;
  }
}
