import { earningsApi } from '@saleta/core/contracts/earnings';
import { hostingApi } from '@saleta/core/contracts/hosting';
import type { Context } from '../context';
import {
  getBusiness,
  getPayoutKey,
  setBusiness,
  setPayoutKey,
} from '../services/earnings/business';
import { earningsOf } from '../services/earnings/earnings';
import { listPayouts } from '../services/earnings/payouts';
import { statementOf } from '../services/earnings/statement';
import { hostDay, hostMonth } from '../services/hosting/calendar';
import { dashboardOf } from '../services/hosting/dashboard';
import type { Serve } from './serve';

export function hostingRoutes(serve: Serve, context: Context): void {
  serve(hostingApi.dashboard, ({ caller }) => dashboardOf(context, caller.id));
  serve(hostingApi.month, ({ caller, query, language }) =>
    hostMonth(context, caller.id, query.month, language),
  );
  serve(hostingApi.day, async ({ caller, params }) => ({
    lanes: await hostDay(context, caller.id, params.date),
  }));

  serve(earningsApi.business, ({ caller }) => getBusiness(context.db, caller.id));
  serve(earningsApi.setBusiness, ({ caller, body }) => setBusiness(context, caller.id, body));
  serve(earningsApi.payoutKey, ({ caller }) => getPayoutKey(context.db, caller.id));
  serve(earningsApi.setPayoutKey, ({ caller, body }) => setPayoutKey(context, caller.id, body));
  serve(earningsApi.month, ({ caller, query }) => earningsOf(context, caller.id, query.month));
  serve(earningsApi.statement, async ({ caller, query, language }) => ({
    name: `saleta-${query.month}.csv`,
    content: await statementOf(context, caller.id, query.month, language),
  }));
  serve(earningsApi.payouts, ({ caller, query }) => listPayouts(context, caller.id, query));
}
