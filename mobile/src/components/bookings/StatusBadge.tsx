import type { Status } from '@saleta/core/booking/status';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Badge, type Tone } from '../ui/Badge';

const TONE_OF: Record<Status, Tone> = {
  pending: 'warn',
  awaiting_payment: 'warn',
  confirmed: 'good',
  completed: 'info',
  declined: 'danger',
  cancelled: 'danger',
  expired: 'muted',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useWords();
  return <Badge tone={TONE_OF[status]} label={t(`status.${status}`)} />;
}
