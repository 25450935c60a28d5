import type { Space } from '@saleta/core/contracts/spaces';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { spaceLink } from '../../lib/booking-links';
import { useUserId } from '../../stores/session';
import { LoadedScreen } from '../chrome/LoadedScreen';

export interface EditorProps {
  space: Space;
}

/** Makes the route for one part of the editor: it loads the space that its address names. */
export function editorScreen(Part: ComponentType<EditorProps>): () => ReactNode {
  return function EditorScreen() {
    const { t } = useWords();
    const { id } = useLocalSearchParams<{ id: string }>();
    const userId = useUserId();
    return (
      <LoadedScreen title={t('space.edit')} query={useSpace(id)}>
        {(space) =>
          space.hostId === userId ? (
            <Part key={id} space={space} />
          ) : (
            <Redirect href={spaceLink(id)} />
          )
        }
      </LoadedScreen>
    );
  };
}
