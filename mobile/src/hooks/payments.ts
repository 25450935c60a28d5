import type { PaymentIntent, PaymentStatus } from '@saleta/core/contracts/payments';
import { Problem } from '@saleta/core/problem';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PaymentService } from '../services/payments';
import { AFTER_BOOKING } from './bookings';
import { markStale } from './calls';
import { useServices } from './services';

interface Payment {
  intent: UseQueryResult<PaymentIntent>;
  Form: PaymentService['Form'];
  confirm: (intentId: string) => Promise<PaymentStatus>;
}

export function usePayment(bookingId: string): Payment {
  const { payments } = useServices();
  const client = useQueryClient();
  const intent = useQuery({
    queryKey: ['offer', 'intent', bookingId],
    queryFn: () =>
      payments.Form
        ? payments.createIntent(bookingId)
        : Promise.reject(new Problem('payments_not_set_up')),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    intent,
    Form: payments.Form,
    confirm: (intentId) =>
      payments.confirm(intentId).finally(() => markStale(client, AFTER_BOOKING)),
  };
}
