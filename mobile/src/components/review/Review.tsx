import { isProblem } from '@saleta/core/problem';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Choice, Repeat } from '../../hooks/availability';
import { useOrder } from '../../hooks/order';
import { useSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { useUserId } from '../../stores/session';
import { LoadedScreen } from '../chrome/LoadedScreen';
import { Screen } from '../chrome/Screen';
import { useIfSignedIn } from '../chrome/SignedInOnly';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Hint } from '../ui/Text';
import { LegalChecks } from './LegalChecks';
import type { OfferProps } from './OfferSummary';
import { SeriesOffer } from './SeriesOffer';
import { SingleOffer } from './SingleOffer';

function PlaceOrder({ space: { instantBook }, order }: OfferProps): ReactNode {
  const { t, f } = useWords();
  const signedIn = useUserId() !== undefined;
  const ifSignedIn = useIfSignedIn();

  async function place(): Promise<void> {
    const booking = await order.place();
    if (!booking) return;
    // Back from a booking leads home, not into the steps that made it.
    if (router.canDismiss()) router.dismissAll();
    router.replace('/bookings');
    router.push(`/bookings/${booking.id}${booking.status === 'awaiting_payment' ? '?pay=1' : ''}`);
  }

  return (
    <>
      {order.refusal && (
        <Notice
          tone="danger"
          text={[f.problem(order.refusal), order.refusal.details.dates && t('review.seriesClash')]
            .filter(Boolean)
            .join('. ')}
        />
      )}
      {!instantBook && (
        <Hint variant="caption" className="text-center">
          {t('review.requestNote')}
        </Hint>
      )}
      {!(order.ready && signedIn) && (
        <Hint variant="caption" className="text-center">
          {t(order.ready ? 'review.signInFirst' : 'review.acceptFirst')}
        </Hint>
      )}
      <Button
        label={
          instantBook
            ? t('review.pay', { amount: order.total > 0 ? f.money(order.total) : '' })
            : t('review.request')
        }
        disabled={!order.ready}
        needsNetwork
        onPress={ifSignedIn(place)}
      />
    </>
  );
}

export function Review({ choice, repeat }: { choice: Choice; repeat: Repeat | null }): ReactNode {
  const { t } = useWords();
  const order = useOrder(choice, repeat);
  const taken = isProblem(order.quote.error, 'slot_taken');
  return (
    <LoadedScreen title={t('review.title')} query={useSpace(choice.spaceId)}>
      {(space) => (
        <Screen
          title={t('review.title')}
          footer={!taken && <PlaceOrder space={space} order={order} />}
        >
          {repeat ? (
            <SeriesOffer space={space} order={order} repeat={repeat} />
          ) : (
            <SingleOffer space={space} order={order} />
          )}
          {!taken && <LegalChecks order={order} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
