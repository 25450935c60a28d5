import type { Block } from '@saleta/core/contracts/closures';
import type { DateOverride } from '@saleta/core/contracts/schedule';
import { type ReactNode, useState } from 'react';
import { useBlocks, useOverrides } from '../../hooks/closures';
import { useWords } from '../../i18n/use-words';
import { Screen } from '../chrome/Screen';
import type { EditorProps } from '../editor/editor-screen';
import { periodsText } from '../spaces/SpaceSections';
import { ZoneNote } from '../spaces/ZoneNote';
import { Button } from '../ui/Button';
import { Group, Section } from '../ui/Card';
import { Plus } from '../ui/icons';
import { Loaded } from '../ui/Loaded';
import { ShowMore } from '../ui/PagedList';
import { Row } from '../ui/Row';
import { spanOfBlock } from './block-form';
import { BlockSheet } from './BlockSheet';
import { OverrideSheet } from './OverrideSheet';

export function Closures({ space }: EditorProps): ReactNode {
  const { t, f } = useWords();
  const blocks = useBlocks(space.id);
  const [open, setOpen] = useState<
    { sheet: 'override'; override?: DateOverride } | { sheet: 'block'; block?: Block }
  >();
  const close = (): void => setOpen(undefined);

  function whenOf(block: Block): string {
    const { fromDate, from, toDate, to } = spanOfBlock(block);
    if (from === '00:00' && to === '24:00') return f.dates(fromDate, toDate);
    return fromDate === toDate
      ? f.when({ date: fromDate, localTime: from, localEndTime: to })
      : `${f.stamp(block.localStart)} – ${f.stamp(`${toDate}T${to}`)}`;
  }
  const aboutOf = ({ reason, repeatWeeklyUntil }: Block): string =>
    [
      reason,
      repeatWeeklyUntil &&
        t('blocks.weeklyUntil', { date: f.dateInline(repeatWeeklyUntil, 'withYear') }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen title={t('editor.closures')} subtitle={space.title}>
      <ZoneNote {...space} date={space.today} />
      <Section title={t('overrides.title')} hint={t('overrides.hint')}>
        <Button
          kind="secondary"
          icon={Plus}
          label={t('overrides.add')}
          onPress={() => setOpen({ sheet: 'override' })}
        />
        <Loaded query={useOverrides(space.id)} rows={1} height={64}>
          {(overrides) => (
            <Group>
              {overrides.map((override) => (
                <Row
                  key={override.date}
                  title={f.date(override.date, 'long')}
                  detail={periodsText(override.periods) || t('common.closed')}
                  onPress={() => setOpen({ sheet: 'override', override })}
                />
              ))}
            </Group>
          )}
        </Loaded>
      </Section>
      <Section title={t('blocks.title')} hint={t('blocks.hint')}>
        <Button
          kind="secondary"
          icon={Plus}
          label={t('blocks.add')}
          onPress={() => setOpen({ sheet: 'block' })}
        />
        <Loaded query={blocks} rows={1} height={64}>
          {(items) => (
            <Group>
              {items.map((block) => (
                <Row
                  key={block.id}
                  title={whenOf(block)}
                  detail={aboutOf(block)}
                  onPress={() => setOpen({ sheet: 'block', block })}
                />
              ))}
            </Group>
          )}
        </Loaded>
        <ShowMore query={blocks} />
      </Section>
      {open?.sheet === 'override' && (
        <OverrideSheet space={space} override={open.override} onClose={close} />
      )}
      {open?.sheet === 'block' && (
        <BlockSheet space={space} date={space.today} block={open.block} onClose={close} />
      )}
    </Screen>
  );
}
