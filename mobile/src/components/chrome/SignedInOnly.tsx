import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { useUserId } from '../../stores/session';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DoorOpen } from '../ui/icons';
import { Screen } from './Screen';

export function SignInInvitation({ href = '/sign-in' }: { href?: string }): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState icon={DoorOpen} title={t('auth.neededTitle')} body={t('auth.neededBody')}>
      <Button label={t('auth.signInOrUp')} onPress={() => router.push(href)} />
    </EmptyState>
  );
}

/** Invites a visitor to sign in. Once she has, she is back here and sees the screen. */
export function SignedInOnly({
  title = 'Saleta',
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  const userId = useUserId();
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <Screen title={title}>
      <SignInInvitation />
    </Screen>
  );
}

/** Wraps an action so that a visitor is taken to sign in instead. */
export function useIfSignedIn(): (action: () => unknown) => () => unknown {
  const userId = useUserId();
  return (action) => (userId ? action : () => router.push('/sign-in'));
}
