import { availabilityApi } from '@saleta/core/contracts/availability';
import { closuresApi } from '@saleta/core/contracts/closures';
import { wholeList } from '@saleta/core/contracts/fields';
import type { Context } from '../context';
import { calendarOf, previewSeries, quoteOf, slotsOf } from '../services/availability/offers';
import { addTimeAway, listTimeAway, removeTimeAway } from '../services/closures/away';
import { addBlock, listBlocks, removeBlock, updateBlock } from '../services/closures/blocks';
import {
  comingHolidays,
  listOverrides,
  removeOverride,
  setOverride,
} from '../services/closures/overrides';
import type { Serve } from './serve';

export function availabilityRoutes(serve: Serve, context: Context): void {
  serve(availabilityApi.slots, ({ caller, params, query }) =>
    slotsOf(context, { spaceId: params.id, viewerId: caller?.id }, query),
  );
  serve(availabilityApi.calendar, ({ caller, params, query, language }) =>
    calendarOf(context, { spaceId: params.id, viewerId: caller?.id }, query, language),
  );
  serve(availabilityApi.quote, ({ caller, params, query }) =>
    quoteOf(context, { spaceId: params.id, viewerId: caller?.id }, query),
  );
  serve(availabilityApi.previewSeries, ({ caller, body, language }) =>
    previewSeries(context, { spaceId: body.spaceId, viewerId: caller?.id }, body, language),
  );

  serve(closuresApi.holidays, ({ language }) =>
    Promise.resolve(wholeList(comingHolidays(context, language))),
  );
  serve(closuresApi.overrides, ({ caller, params }) =>
    listOverrides(context, caller.id, params.id).then(wholeList),
  );
  serve(closuresApi.setOverride, ({ caller, params, body }) =>
    setOverride(context, caller.id, params.id, { date: params.date, ...body }),
  );
  serve(closuresApi.removeOverride, ({ caller, params }) =>
    removeOverride(context, caller.id, params.id, params.date),
  );
  serve(closuresApi.blocks, ({ caller, params, query }) =>
    listBlocks(context, caller.id, params.id, query),
  );
  serve(closuresApi.addBlock, ({ caller, params, body }) =>
    addBlock(context, caller.id, params.id, body),
  );
  serve(closuresApi.updateBlock, ({ caller, params, body }) =>
    updateBlock(context, caller.id, params, body),
  );
  serve(closuresApi.removeBlock, ({ caller, params, query }) =>
    removeBlock(context, caller.id, params, query.scope),
  );
  serve(closuresApi.away, ({ caller }) => listTimeAway(context, caller.id).then(wholeList));
  serve(closuresApi.addAway, ({ caller, body }) => addTimeAway(context, caller.id, body));
  serve(closuresApi.removeAway, ({ caller, params }) =>
    removeTimeAway(context, caller.id, params.id),
  );
}
