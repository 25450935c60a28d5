import { isProblem } from '@saleta/core/problem';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { choiceOf, reviewLink } from '../../lib/booking-links';
import { goBack } from '../../lib/navigation';
import { Button } from '../ui/Button';
import { Card, Group } from '../ui/Card';
import { Unloaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { CancellationTerms } from './CancellationTerms';
import { type OfferProps, OfferSummary } from './OfferSummary';
import { GuestTotals, PriceLines } from './PriceLines';

export function SingleOffer({ space, order: { quote } }: OfferProps): ReactNode {
  const { t, f } = useWords();
  const { data: offer, error } = quote;
  if (isProblem(error, 'slot_taken')) {
    const { alternatives = [] } = error.details;
    return (
      <>
        <Notice
          tone="danger"
          title={f.problem(error)}
          text={alternatives.length > 0 ? t('review.nearest') : null}
        />
        <Group>
          {alternatives.map((slot, index) => (
            <Row
              key={index}
              title={f.when(slot)}
              detail={f.money(slot.total)}
              onPress={() => router.replace(reviewLink(choiceOf(space.id, slot), null))}
            />
          ))}
        </Group>
        <Button kind="secondary" label={t('review.anotherTime')} onPress={goBack} />
      </>
    );
  }
  if (!offer || error) return <Unloaded query={quote} rows={2} height={140} />;
  return (
    <>
      <OfferSummary space={space} slot={offer} day={f.date(offer.date, 'long')} />
      <Card>
        <PriceLines price={offer} />
        <GuestTotals {...offer} />
      </Card>
      <CancellationTerms freeUntil={offer.freeCancellationUntil} />
    </>
  );
}
