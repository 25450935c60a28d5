import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { toast } from '../../components/chrome/Toast';
import { IconButton } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Laptop, LogOut, Smartphone } from '../../components/ui/icons';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { useEndSession, useSessions } from '../../hooks/account';
import { deviceStamp } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';

export default function Devices(): ReactNode {
  const { t, f } = useWords();
  const end = useEndSession();
  return (
    <Screen title={t('account.devices')}>
      <Loaded query={useSessions()}>
        {(sessions) => (
          <Group>
            {sessions.map(({ id, current, lastUsedAt, device: name }) => {
              const device = name ?? t('account.unknownDevice');
              return (
                <Row
                  key={id}
                  icon={device.startsWith('Web') ? Laptop : Smartphone}
                  title={device}
                  detail={
                    current
                      ? t('account.thisDevice')
                      : t('account.lastUsed', { when: f.stamp(deviceStamp(new Date(lastUsedAt))) })
                  }
                >
                  {!current && (
                    <IconButton
                      icon={LogOut}
                      color="danger"
                      className="bg-danger-soft"
                      label={t('account.signOutDevice', { device })}
                      needsNetwork
                      onPress={() =>
                        end({ params: { id } }).then(() => toast(t('account.deviceSignedOut')))
                      }
                    />
                  )}
                </Row>
              );
            })}
          </Group>
        )}
      </Loaded>
    </Screen>
  );
}
