import { Problem } from '@saleta/core/problem';
import type { Context } from '../../context';
import type { PaymentGateway } from '../../lib/gateway';
import { inTime } from '../../lib/time-limit';

export function gatewayOf({ gateway }: Context): PaymentGateway {
  if (!gateway) throw new Problem('payments_not_set_up');
  return gateway;
}

/** Never call this inside a transaction: the gateway may hang, and locks must not wait for it. */
export async function askGateway<T>(
  context: Context,
  call: (gateway: PaymentGateway) => Promise<T>,
): Promise<T> {
  const gateway = gatewayOf(context);
  try {
    return await inTime(call(gateway));
  } catch (cause) {
    throw new Problem('payments_unavailable', {}, { cause });
  }
}
