import pg from 'pg';
import { LIVE_CHANNEL, type LiveEvent } from './events';

const RETRY_MS = 1000;
const PROBE_MS = 15_000;

/** Holds the LISTEN connection, and gets it back by itself after losing it. */
export class LiveListener {
  listening = false;
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly onEvent: (event: LiveEvent) => void,
    private readonly onLoss: () => void,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 5000,
      query_timeout: 5000,
    });
    const lose = (): void => this.lose(client);
    this.client = client;
    client.on('error', lose).on('end', lose);
    client.on('notification', ({ payload = '' }) => this.onEvent(JSON.parse(payload) as LiveEvent));
    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
    } catch {
      lose();
    }
    if (this.client !== client) return;
    this.listening = true;
    // A connection that died silently shows it only when it is used.
    this.timer = setInterval(
      () => void client.query(`listen ${LIVE_CHANNEL}`).catch(lose),
      PROBE_MS,
    );
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.listening = false;
    clearTimeout(this.timer);
    await client?.end().catch(() => undefined);
  }

  private lose(client: pg.Client): void {
    if (this.client !== client) return;
    void this.close();
    this.onLoss();
    this.timer = setTimeout(() => void this.connect(), RETRY_MS);
  }
}
