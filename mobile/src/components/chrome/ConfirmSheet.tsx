import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  needsNetwork?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  needsNetwork,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useWords();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{body}</Text>
      {children}
      <Button kind="danger" label={confirmLabel} needsNetwork={needsNetwork} onPress={onConfirm} />
      <Button kind="secondary" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
