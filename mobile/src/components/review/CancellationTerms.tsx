import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Notice } from '../ui/Notice';

export function CancellationTerms({ freeUntil }: { freeUntil: string | null }): ReactNode {
  const { t, f } = useWords();
  return freeUntil ? (
    <Notice tone="good" text={t('review.freeUntil', { when: f.stamp(freeUntil) })} />
  ) : (
    <Notice tone="warn" text={t('review.noFreeCancellation')} />
  );
}
