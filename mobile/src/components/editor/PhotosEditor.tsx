import { LIMITS } from '@saleta/core/limits';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUpdateSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { goBack } from '../../lib/navigation';
import { Screen } from '../chrome/Screen';
import { Photo } from '../spaces/Photo';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Card, Group } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ArrowLeft, ArrowRight, ImagePlus, Images, RefreshCw, Trash2, X } from '../ui/icons';
import { Row } from '../ui/Row';
import { Hint } from '../ui/Text';
import { useTask } from '../ui/use-task';
import type { EditorProps } from './editor-screen';
import { useUploads } from './use-uploads';

export function PhotosEditor({ space }: EditorProps): ReactNode {
  const { t, f } = useWords();
  const update = useUpdateSpace();
  const { pending, room, pick, send, drop } = useUploads(space);
  const [saving, run] = useTask();
  const { photos } = space;
  const hint = t('photos.hint', { max: LIMITS.photos });
  // A new order names every photo, so it must wait for those still arriving.
  const locked = saving || pending.some(({ error }) => !error);

  /** Moves a photo to an index or, with none, removes it. */
  function move(key: string, to?: number): void {
    const order = photos.filter((other) => other !== key);
    if (to !== undefined) order.splice(to, 0, key);
    run(() => update({ params: { id: space.id }, body: { photos: order } }));
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        className="flex-auto"
        kind={photos.length > 0 ? 'secondary' : 'primary'}
        icon={ImagePlus}
        label={t('photos.add')}
        disabled={room <= 0 || saving}
        needsNetwork
        onPress={pick}
      />
      {photos.length > 0 && (
        <Button className="flex-auto" label={t('common.done')} disabled={locked} onPress={goBack} />
      )}
    </View>
  );

  return (
    <Screen title={t('editor.photos')} subtitle={space.title} footer={footer}>
      {photos.length + pending.length === 0 ? (
        <EmptyState icon={Images} title={t('photos.none')} body={hint} />
      ) : (
        <Hint>{hint}</Hint>
      )}
      <Group>
        {pending.map(({ uri, error }) => (
          <Row
            key={uri}
            lead={
              <Image
                source={uri}
                accessibilityLabel=""
                style={{ width: 56, height: 42, borderRadius: 8 }}
              />
            }
            title={t(error ? 'photos.failed' : 'photos.uploading')}
            detail={error ? f.problem(error) : null}
            danger={Boolean(error)}
          >
            {Boolean(error) && (
              <View>
                <IconButton
                  icon={RefreshCw}
                  color="accent"
                  label={t('common.retry')}
                  needsNetwork
                  onPress={() => send(uri)}
                />
                <IconButton icon={X} label={t('common.remove')} onPress={() => drop(uri)} />
              </View>
            )}
          </Row>
        ))}
      </Group>
      <View className="-m-1.5 flex-row flex-wrap">
        {photos.map((key, index) => {
          const position = index + 1;
          return (
            <View key={key} className="w-1/2 p-1.5">
              <Card className="overflow-hidden">
                <Photo
                  photo={key}
                  label={t('space.photo', { position, total: photos.length })}
                  className="aspect-[4/3] w-full"
                />
                {index === 0 && (
                  <View className="absolute left-2 top-2">
                    <Badge tone="accent" label={t('photos.cover')} />
                  </View>
                )}
                <View className="flex-row justify-around">
                  <IconButton
                    icon={ArrowLeft}
                    label={t('photos.earlier', { position })}
                    disabled={locked || index === 0}
                    needsNetwork
                    onPress={() => move(key, index - 1)}
                  />
                  <IconButton
                    icon={Trash2}
                    color="danger"
                    label={t('photos.remove', { position })}
                    disabled={locked}
                    needsNetwork
                    onPress={() => move(key)}
                  />
                  <IconButton
                    icon={ArrowRight}
                    label={t('photos.later', { position })}
                    disabled={locked || position === photos.length}
                    needsNetwork
                    onPress={() => move(key, position)}
                  />
                </View>
              </Card>
            </View>
          );
        })}
      </View>
    </Screen>
  );
}
