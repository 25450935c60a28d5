export type ChargeState =
  { state: 'open' | 'declined' | 'failed' | 'voided' } | { state: 'charged'; chargedAt: Date };

/**
 * What a payment provider's adapter does. Every id is Saleta's own and is the idempotency key: any
 * call may be repeated, from any process. A call throws when the provider can't be reached.
 */
export interface PaymentGateway {
  /** Makes an intent payable once, for exactly `amount` centavos. */
  open(intent: { id: string; amount: number }): Promise<{ clientSecret?: string }>;
  /** How the latest try went. An intent that was never opened is `open`. */
  check(intentId: string): Promise<ChargeState>;
  /** Makes an intent unpayable for good, even if it is opened later, unless it was charged first. */
  void(intentId: string): Promise<'voided' | 'charged'>;
  refund(refund: { id: string; intentId: string; amount: number }): Promise<void>;
}
