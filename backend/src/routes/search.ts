import { wholeList } from '@saleta/core/contracts/fields';
import { searchApi } from '@saleta/core/contracts/search';
import type { Context } from '../context';
import { geocode } from '../services/places/geocode';
import { busiestCities, townsNear } from '../services/places/towns';
import { searchSpaces } from '../services/search/search';
import type { Serve } from './serve';

export function searchRoutes(serve: Serve, context: Context): void {
  serve(searchApi.spaces, ({ query }) => searchSpaces(context, query));
  serve(searchApi.places, ({ query }) => geocode(context.db, query.q).then(wholeList));
  serve(searchApi.placesNear, ({ query }) => townsNear(context.db, query).then(wholeList));
  serve(searchApi.busiestCities, () => busiestCities(context.db).then(wholeList));
}
