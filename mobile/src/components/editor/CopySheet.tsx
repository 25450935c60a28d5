import { toggled } from '@saleta/core/collections';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCopySettings } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Checkbox } from '../ui/Toggle';
import type { EditorProps } from './editor-screen';

const PARTS = ['hours', 'prices'] as const;

export function CopySheet({
  space,
  others,
  onClose,
}: EditorProps & { others: SpaceCard[]; onClose: () => void }): ReactNode {
  const { t, f } = useWords();
  const copySettings = useCopySettings();
  const [parts, setParts] = useState([...PARTS]);
  const [spaceIds, setSpaceIds] = useState<string[]>([]);

  async function copy(): Promise<void> {
    await copySettings({ params: { id: space.id }, body: { parts, spaceIds } });
    toast(t('editor.copied'));
    onClose();
  }

  return (
    <Sheet title={t('editor.copy')} onClose={onClose}>
      <Section title={t('editor.copyWhat')}>
        <View>
          {PARTS.map((part) => (
            <Checkbox
              key={part}
              label={t(`editor.${part}`)}
              value={parts.includes(part)}
              onChange={() => setParts(toggled(parts, part))}
            />
          ))}
        </View>
      </Section>
      <Section title={t('editor.copyWhere')} hint={t('editor.copyNote')}>
        <View>
          {others.map((other) => (
            <Checkbox
              key={other.id}
              label={f.title(other)}
              value={spaceIds.includes(other.id)}
              onChange={() => setSpaceIds(toggled(spaceIds, other.id))}
            />
          ))}
        </View>
      </Section>
      <Button
        label={t('editor.copyAction')}
        needsNetwork
        disabled={parts.length === 0 || spaceIds.length === 0}
        onPress={copy}
      />
    </Sheet>
  );
}
