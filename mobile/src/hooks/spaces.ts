import {
  type HostCard,
  type Space,
  type SpaceCard,
  spacesApi,
} from '@saleta/core/contracts/spaces';
import { type QueryClient, type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { blobAt } from '../lib/files';
import { cropPhoto } from '../lib/photos';
import { type Action, itemsOf, keyOf, markStale, useAction, useRead } from './calls';
import { useServices } from './services';

const STALE = ['spaces', 'search', 'availability', 'hosting', 'favorites'] as const;
const spaceKey = (id: string): readonly unknown[] =>
  keyOf('spaces', spacesApi.get, { params: { id } });
const keep = (client: QueryClient, space: Space): void =>
  void client.setQueryData(spaceKey(space.id), space);

export const useSpace = (id: string): UseQueryResult<Space> =>
  useRead('spaces', spacesApi.get, { params: { id } });
export const useMySpaces = (): UseQueryResult<SpaceCard[]> =>
  useRead('spaces', spacesApi.mine, {}, { select: itemsOf });
export const useHostCard = (id: string): UseQueryResult<HostCard> =>
  useRead('spaces', spacesApi.hostCard, { params: { id } });

export const useCreateSpace = (): Action<typeof spacesApi.create> =>
  useAction(spacesApi.create, STALE, keep);
export const useUpdateSpace = (): Action<typeof spacesApi.update> =>
  useAction(spacesApi.update, STALE, keep);
export const usePublishSpace = (): Action<typeof spacesApi.publish> =>
  useAction(spacesApi.publish, STALE, keep);
export const useUnpublishSpace = (): Action<typeof spacesApi.unpublish> =>
  useAction(spacesApi.unpublish, STALE, keep);
export const useDuplicateSpace = (): Action<typeof spacesApi.duplicate> =>
  useAction(spacesApi.duplicate, STALE, keep);
export const useDeleteSpace = (): Action<typeof spacesApi.remove> =>
  useAction(spacesApi.remove, STALE);
export const useCopySettings = (): Action<typeof spacesApi.copySettings> =>
  useAction(spacesApi.copySettings, STALE);

export function useAddPhoto(id: string): (uri: string) => Promise<void> {
  const { api } = useServices();
  const client = useQueryClient();
  return async (uri) => {
    const { key } = await api.upload(
      spacesApi.addPhoto,
      { params: { id } },
      await blobAt(await cropPhoto(uri, 4 / 3)),
    );
    client.setQueryData<Space>(
      spaceKey(id),
      (space) => space && { ...space, photos: [...new Set([...space.photos, key])] },
    );
    markStale(client, STALE);
  };
}
