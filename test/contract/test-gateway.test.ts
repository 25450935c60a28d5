import { systemClock } from '@saleta/backend/lib/clock';
import { afterAll } from 'vitest';
import { throwawayDatabase } from '../../dev/server/database';
import { TestGateway } from '../../dev/server/gateway';
import { TEST_CARDS } from '../../dev/server/test-cards';
import { gatewayContract } from './gateway-contract';

const database = await throwawayDatabase();
const gateway = await TestGateway.connect(database.url, systemClock);
afterAll(() => gateway.close().then(database.drop));

gatewayContract({
  gateway,
  pay: (id) => gateway.presentCard(id, TEST_CARDS.charged),
  decline: (id) => gateway.presentCard(id, TEST_CARDS.declined),
  ledger: (id) => gateway.ledgerOf(id),
});
