import { type ReactNode, useState } from 'react';
import type { FieldProps } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { ChoiceSheet } from '../chrome/ChoiceSheet';
import { Group } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Globe } from '../ui/icons';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

const BRAZIL = ['America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco', 'America/Noronha'];

/** Lets the host correct the zone. `current` is null while it is still to come from the pin. */
export function ZoneRow({
  current,
  value,
  onChange,
  error,
}: FieldProps<string | null> & { current: string | null }): ReactNode {
  const { t, f } = useWords();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const zone = value ?? current ?? undefined;
  return (
    <>
      <Group>
        <Row
          icon={Globe}
          title={t('location.zone')}
          detail={zone ? f.zone(zone) : t('location.zoneFromPin')}
          onPress={() => setOpen(true)}
        />
      </Group>
      <FieldError error={error} />
      {open && (
        <ChoiceSheet
          title={t('location.zone')}
          options={BRAZIL}
          value={zone}
          labelOf={f.zone}
          onChoose={onChange}
          onClose={close}
        >
          <TextField
            label={t('location.otherZone')}
            value={value && !BRAZIL.includes(value) ? value : ''}
            onChange={(typed) => onChange(typed || null)}
            onSubmit={close}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </ChoiceSheet>
      )}
    </>
  );
}
