import type { SpaceStatus } from '@saleta/core/contracts/spaces';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Badge } from '../ui/Badge';

const TONE_OF = { draft: 'warn', published: 'good', unpublished: 'muted' } as const;

export function SpaceStatusBadge({ status }: { status: SpaceStatus }): ReactNode {
  const { t } = useWords();
  return <Badge tone={TONE_OF[status]} label={t(`editor.status.${status}`)} />;
}
