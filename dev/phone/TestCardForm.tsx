import { Problem } from '@saleta/core/problem';
import { say } from '@saleta/core/wording/language';
import { Button } from '@saleta/mobile/src/components/ui/Button';
import { Chip, Chips } from '@saleta/mobile/src/components/ui/Chip';
import { TextField } from '@saleta/mobile/src/components/ui/TextField';
import { useWords } from '@saleta/mobile/src/i18n/use-words';
import { config } from '@saleta/mobile/src/lib/config';
import type { PaymentFormProps } from '@saleta/mobile/src/services/payments';
import { type ReactNode, useState } from 'react';
import { TEST_CARDS } from '../server/test-cards';

const CARDS = [
  { number: TEST_CARDS.charged, name: ['Approved', 'Aprovado'] },
  { number: TEST_CARDS.declined, name: ['Declined', 'Recusado'] },
  { number: TEST_CARDS.failed, name: ['Failing', 'Com falha'] },
] as const;

const grouped = (digits: string): string => digits.replace(/(\d{4})(?=\d)/g, '$1 ');

/** Stands in for a payment provider's card form. */
export function TestCardForm({ intent, payLabel, onPresented }: PaymentFormProps): ReactNode {
  const { language } = useWords();
  const [number, setNumber] = useState(grouped(TEST_CARDS.charged));

  async function present(): Promise<void> {
    await fetch(`${config.apiUrl}/dev/payments/${intent.id}/card`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ number }),
    }).catch(() => {
      throw new Problem('offline');
    });
    await onPresented();
  }

  return (
    <>
      <TextField
        label={say(['Test card number', 'Número do cartão de teste'], language)}
        value={number}
        onChange={setNumber}
        inputMode="numeric"
      />
      <Chips>
        {CARDS.map((card) => (
          <Chip
            key={card.number}
            label={say(card.name, language)}
            selected={number === grouped(card.number)}
            onPress={() => setNumber(grouped(card.number))}
          />
        ))}
      </Chips>
      <Button label={payLabel} needsNetwork onPress={present} />
    </>
  );
}
