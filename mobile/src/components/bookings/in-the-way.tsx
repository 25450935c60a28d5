import { type Problem, isProblem } from '@saleta/core/problem';
import { type ReactNode, useState } from 'react';
import { useWords } from '../../i18n/use-words';
import { Notice } from '../ui/Notice';
import { BookingLinks } from './BookingRow';

/** Turns a refusal that names bookings into a notice that links to them. Any other is thrown on. */
export function useBookingsInTheWay(advice: string): {
  notice: ReactNode;
  showIfRefused: (error: unknown) => void;
} {
  const { f } = useWords();
  const [refusal, setRefusal] = useState<Problem>();
  return {
    notice: refusal && (
      <Notice tone="danger" title={f.problem(refusal)} text={advice}>
        <BookingLinks bookings={refusal.details.bookings ?? []} />
      </Notice>
    ),
    showIfRefused(error) {
      if (!isProblem(error, 'has_future_bookings', 'block_over_booking')) throw error;
      setRefusal(error);
    },
  };
}
