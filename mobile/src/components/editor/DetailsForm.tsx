import { toggled } from '@saleta/core/collections';
import { SPECIALTIES, type Space, facility, spaceFields } from '@saleta/core/contracts/spaces';
import { fold } from '@saleta/core/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useSchemaForm } from '../../hooks/form';
import { useCreateSpace, useUpdateSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { typedCount } from '../../lib/typed-numbers';
import { FormScreen } from '../chrome/FormScreen';
import { KNOWN_FACILITIES, SPECIALTY_ICONS, isKnownFacility } from '../spaces/catalog';
import { Group } from '../ui/Card';
import { Chip, Chips } from '../ui/Chip';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import type { EditorProps } from './editor-screen';

const schema = spaceFields
  .pick({ title: true, specialty: true, description: true, facilities: true, instantBook: true })
  .extend({ capacity: typedCount.pipe(spaceFields.shape.capacity), otherFacility: facility });

/** A space's description. With no space, saving starts a draft. */
export function DetailsForm({ space }: Partial<EditorProps>): ReactNode {
  const { t } = useWords();
  const create = useCreateSpace();
  const update = useUpdateSpace();
  const { title = '', description = '', capacity = 2, instantBook = true } = space ?? {};
  const form = useSchemaForm(schema, {
    title,
    description,
    instantBook,
    specialty: space?.specialty ?? 'clinic_room',
    facilities: space?.facilities ?? [],
    capacity: String(capacity),
    otherFacility: '',
  });
  const [specialty, facilities, other] = [
    form.field('specialty'),
    form.field('facilities'),
    form.field('otherFacility'),
  ];
  const nameOf = (name: string): string => (isKnownFacility(name) ? t(`facility.${name}`) : name);

  /** The list with a typed facility added, as the known one if it names one. */
  const plus = (list: string[], typed: string): string[] =>
    [
      ...new Set([
        ...list,
        KNOWN_FACILITIES.find((name) => fold(nameOf(name)) === fold(typed)) ?? typed.trim(),
      ]),
    ].filter(Boolean);

  function save({ otherFacility, ...details }: z.output<typeof schema>): Promise<Space> {
    const body = { ...details, facilities: plus(details.facilities, otherFacility) };
    return space ? update({ params: { id: space.id }, body }) : create({ body });
  }
  function addOther(): void {
    facilities.onChange(plus(facilities.value, other.value));
    other.onChange('');
  }

  return (
    <FormScreen
      title={t(space ? 'editor.details' : 'dashboard.newSpace')}
      form={form}
      onSave={save}
      saveLabel={space ? undefined : t('common.continue')}
      onSaved={space ? undefined : ({ id }) => router.replace(`/host/spaces/${id}`)}
    >
      <TextField
        label={t('editor.titleLabel')}
        placeholder={t('editor.titleExample')}
        {...form.field('title')}
      />
      <Field label={t('editor.specialty')}>
        <Chips>
          {SPECIALTIES.map((option) => (
            <Chip
              key={option}
              icon={SPECIALTY_ICONS[option]}
              label={t(`specialty.${option}`)}
              selected={option === specialty.value}
              onPress={() => specialty.onChange(option)}
            />
          ))}
        </Chips>
      </Field>
      <TextField label={t('editor.description')} multiline {...form.field('description')} />
      <TextField label={t('editor.capacity')} inputMode="numeric" {...form.field('capacity')} />
      <Group>
        <Toggle
          label={t('space.instant')}
          detail={t(form.values.instantBook ? 'editor.instantOn' : 'editor.instantOff')}
          {...form.field('instantBook')}
        />
      </Group>
      <Field label={t('space.facilities')} error={facilities.error}>
        <Chips>
          {[...new Set([...KNOWN_FACILITIES, ...facilities.value])].map((name) => (
            <Chip
              key={name}
              label={nameOf(name)}
              selected={facilities.value.includes(name)}
              onPress={() => facilities.onChange(toggled(facilities.value, name))}
            />
          ))}
        </Chips>
      </Field>
      <TextField
        label={t('editor.otherFacility')}
        enterKeyHint="done"
        onSubmit={addOther}
        {...other}
      />
    </FormScreen>
  );
}
