import { type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { IconButton } from '../ui/Button';
import { ChevronLeft, ChevronRight } from '../ui/icons';
import { Text } from '../ui/Text';
import { Photo } from './Photo';

export function PhotoCarousel({ photos }: { photos: string[] }): ReactNode {
  const { t } = useWords();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const show = (next: number): void => strip.current?.scrollTo({ x: next * width });
  // A mouse can't swipe.
  const arrows = Platform.OS === 'web';

  return (
    <View
      className="aspect-[4/3] w-full justify-center overflow-hidden rounded-card bg-line"
      onLayout={({ nativeEvent: { layout } }) => setWidth((before) => layout.width || before)}
    >
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setIndex(Math.round(nativeEvent.contentOffset.x / (width || 1)))
        }
      >
        {width > 0 &&
          photos.map((photo, position) => (
            <View key={photo} style={{ width }}>
              <Photo
                photo={position <= index + 1 ? photo : null}
                size="full"
                label={t('space.photo', { position: position + 1, total: photos.length })}
                className="aspect-[4/3] w-full"
              />
            </View>
          ))}
      </ScrollView>
      {arrows && index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t('space.previousPhoto')}
          onPress={() => show(index - 1)}
          className="absolute left-2 bg-card"
        />
      )}
      {arrows && index < photos.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('space.nextPhoto')}
          onPress={() => show(index + 1)}
          className="absolute right-2 bg-card"
        />
      )}
      {photos.length > 1 && (
        <View aria-hidden className="absolute bottom-3 right-3 rounded-full bg-card px-2.5 py-1">
          <Text variant="tag">{`${index + 1} / ${photos.length}`}</Text>
        </View>
      )}
    </View>
  );
}
