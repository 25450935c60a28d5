import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, cents } from './fields';

const paymentIntent = z.object({
  id: z.string(),
  amount: cents,
  clientSecret: z
    .string()
    .optional()
    .describe("What the provider's payment sheet needs, if anything"),
});
export type PaymentIntent = z.output<typeof paymentIntent>;

const paymentStatus = z.enum(['succeeded', 'failed', 'declined']);
export type PaymentStatus = z.output<typeof paymentStatus>;

export const paymentsApi = {
  createIntent: endpoint({
    method: 'POST',
    path: '/bookings/:id/payment-intent',
    access: 'user',
    summary: 'The one payment intent of a booking or of its series',
    params: byId,
    reply: paymentIntent,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/payment-intents/:id/confirm',
    access: 'user',
    summary: 'Ask the gateway how the payment went, and confirm the booking if it was charged',
    params: byId,
    reply: z.object({ status: paymentStatus }),
  }),
};
