import { NOTIFICATION_KINDS } from '@saleta/core/contracts/account';
import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { Group, Section } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Hint } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { useTask } from '../../components/ui/use-task';
import { useMe, useUpdateProfile } from '../../hooks/account';
import { useOnline } from '../../hooks/online';
import { useWords } from '../../i18n/use-words';

export default function Notifications(): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  const update = useUpdateProfile();
  const [saving, run] = useTask();
  return (
    <Screen title={t('notifications.title')}>
      <Loaded query={useMe()}>
        {({ notifications }) =>
          NOTIFICATION_KINDS.map((kind) => (
            <Section key={kind} title={t(`notifications.${kind}`)}>
              <Group>
                {(['push', 'email'] as const).map((channel) => (
                  <Toggle
                    key={channel}
                    label={t(`notifications.${channel}`)}
                    spokenLabel={`${t(`notifications.${kind}`)}: ${t(`notifications.${channel}`)}`}
                    value={notifications[kind][channel]}
                    disabled={saving || !online}
                    onChange={(on) =>
                      run(() =>
                        update({
                          body: {
                            notifications: {
                              ...notifications,
                              [kind]: { ...notifications[kind], [channel]: on },
                            },
                          },
                        }),
                      )
                    }
                  />
                ))}
              </Group>
            </Section>
          ))
        }
      </Loaded>
      <Hint>{t('notifications.always')}</Hint>
    </Screen>
  );
}
