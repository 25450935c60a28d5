import {
  type PaymentIntent,
  type PaymentStatus,
  paymentsApi,
} from '@saleta/core/contracts/payments';
import type { ComponentType } from 'react';
import type { Api } from './api';

export interface PaymentFormProps {
  intent: PaymentIntent;
  payLabel: string;
  /** Call this once the provider has the guest's payment. The server then asks it how that went. */
  onPresented: () => Promise<void>;
}

export interface PaymentService {
  createIntent(bookingId: string): Promise<PaymentIntent>;
  confirm(intentId: string): Promise<PaymentStatus>;
  /** The provider's form, shown in the payment sheet. With none, payments aren't set up. */
  Form: ComponentType<PaymentFormProps> | null;
}

export function serverPayments(api: Api, Form: PaymentService['Form']): PaymentService {
  return {
    Form,
    createIntent: (id) => api.call(paymentsApi.createIntent, { params: { id } }),
    confirm: async (id) => (await api.call(paymentsApi.confirm, { params: { id } })).status,
  };
}
