import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useMySpaces } from '../../hooks/spaces';
import { deviceToday } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';
import { SHADOWS } from '../../theme/tokens';
import { Sheet } from '../chrome/Sheet';
import { BlockSheet, type BlockTarget } from '../closures/BlockSheet';
import { Group, Section } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Ban, DoorOpen, Plus, TreePalm } from '../ui/icons';
import { Row } from '../ui/Row';
import { Touch } from '../ui/Touch';

/** The raised "+" in the host's tab bar. */
export function CreateButton(): ReactNode {
  const { t, f } = useWords();
  const spaces = useMySpaces().data ?? [];
  const [open, setOpen] = useState<'menu' | BlockTarget>();
  const close = (): void => setOpen(undefined);
  function go(href: string): void {
    close();
    router.push(href);
  }
  return (
    <View className="flex-1 items-center">
      <Touch
        aria-label={t('tabs.create')}
        onPress={() => setOpen('menu')}
        className="-mt-7 h-14 w-14 items-center justify-center rounded-full bg-brand"
        style={SHADOWS.glow}
      >
        <Gradient radius={28} />
        <Icon of={Plus} color="white" size={28} />
      </Touch>
      {open === 'menu' && (
        <Sheet title={t('tabs.create')} onClose={close}>
          <Group>
            <Row
              icon={DoorOpen}
              title={t('dashboard.newSpace')}
              onPress={() => go('/host/spaces/new')}
            />
            {spaces.length > 0 && (
              <Row icon={TreePalm} title={t('away.title')} onPress={() => go('/host/away')} />
            )}
          </Group>
          {spaces.length > 0 && (
            <Section title={t('blocks.add')}>
              <Group>
                {spaces.map((space) => (
                  <Row
                    key={space.id}
                    lead={<Icon of={Ban} />}
                    title={f.title(space)}
                    onPress={() => setOpen({ space, date: deviceToday() })}
                  />
                ))}
              </Group>
            </Section>
          )}
        </Sheet>
      )}
      {typeof open === 'object' && <BlockSheet {...open} onClose={close} />}
    </View>
  );
}
