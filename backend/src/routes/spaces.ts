import { wholeList } from '@saleta/core/contracts/fields';
import { favoritesApi, spacesApi } from '@saleta/core/contracts/spaces';
import type { Context } from '../context';
import { readUpload } from '../middleware/upload';
import { hostCard } from '../services/hosting/host-card';
import { readPhoto } from '../services/photos/photos';
import { copySettings, duplicateSpace } from '../services/spaces/copying';
import { addPhoto, createSpace, setSpaceStatus, updateSpace } from '../services/spaces/editing';
import {
  addFavorite,
  favoriteIds,
  listFavorites,
  removeFavorite,
} from '../services/spaces/favorites';
import { getSpace, spacesOfHost } from '../services/spaces/reading';
import { deleteSpace } from '../services/spaces/removal';
import type { Serve } from './serve';

export function spaceRoutes(serve: Serve, context: Context): void {
  serve(spacesApi.create, ({ caller, body }) => createSpace(context, caller.id, body));
  serve(spacesApi.get, ({ caller, params }) => getSpace(context, caller?.id, params.id));
  serve(spacesApi.mine, ({ caller }) => spacesOfHost(context.db, caller.id).then(wholeList));
  serve(spacesApi.update, ({ caller, params, body }) =>
    updateSpace(context, caller.id, params.id, body),
  );
  serve(spacesApi.remove, ({ caller, params }) => deleteSpace(context, caller.id, params.id));
  serve(spacesApi.publish, ({ caller, params }) =>
    setSpaceStatus(context, caller.id, params.id, 'published'),
  );
  serve(spacesApi.unpublish, ({ caller, params }) =>
    setSpaceStatus(context, caller.id, params.id, 'unpublished'),
  );
  serve(spacesApi.duplicate, ({ caller, params, language }) =>
    duplicateSpace(context, caller.id, params.id, language),
  );
  serve(spacesApi.setHours, ({ caller, params, body }) =>
    updateSpace(context, caller.id, params.id, { openingHours: body.hours }),
  );
  serve(spacesApi.setRates, ({ caller, params, body }) =>
    updateSpace(context, caller.id, params.id, body),
  );
  serve(spacesApi.copySettings, ({ caller, params, body }) =>
    copySettings(context, caller.id, params.id, body),
  );
  serve(spacesApi.addPhoto, async ({ caller, params, request }) =>
    addPhoto(context, caller.id, params.id, await readUpload(request)),
  );
  serve(spacesApi.photo, async ({ params, query }) => ({
    content: await readPhoto(context, params.key, query.size),
  }));
  serve(spacesApi.hostCard, ({ params }) => hostCard(context, params.id));

  serve(favoritesApi.list, ({ caller, query }) => listFavorites(context, caller.id, query));
  serve(favoritesApi.ids, ({ caller }) => favoriteIds(context, caller.id).then(wholeList));
  serve(favoritesApi.add, ({ caller, params }) => addFavorite(context, caller.id, params.spaceId));
  serve(favoritesApi.remove, ({ caller, params }) =>
    removeFavorite(context, caller.id, params.spaceId),
  );
}
