import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form, Placing } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { goBack } from '../../lib/navigation';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen, type ScreenProps } from './Screen';
import { toast } from './Toast';

interface Props<Input extends FieldValues, Output, Result> extends Omit<ScreenProps, 'footer'> {
  form: Form<Input, Output>;
  onSave: (output: Output) => Promise<Result>;
  under?: Placing<Input>;
  saveLabel?: string;
  /** Where to go once it is saved. Back, unless given. */
  onSaved?: (result: Result) => void;
}

/** A screen that saves a form and leaves. Leaving with unsaved changes asks first. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  onSave,
  under,
  saveLabel,
  onSaved = goBack,
  children,
  ...screen
}: Props<Input, Output, Result>): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const [saved, setSaved] = useState<{ result: Result }>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.dirty && !saved, ({ data }) => setLeaving(data.action));

  const leave = useEffectEvent(onSaved);
  useEffect(() => saved && leave(saved.result), [saved]);

  const save = form.submit(async (output) => {
    setSaved({ result: await onSave(output) });
    toast(t('common.saved'));
  }, under);

  return (
    <Screen
      {...screen}
      footer={
        <>
          <FieldError error={form.invalid ? t('common.fixFields') : undefined} />
          <Button label={saveLabel ?? t('common.save')} needsNetwork onPress={save} />
        </>
      }
    >
      {children}
      {leaving && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          body={t('common.discardBody')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
