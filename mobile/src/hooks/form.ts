import { zodResolver } from '@hookform/resolvers/zod';
import { Problem, type ProblemCode } from '@saleta/core/problem';
import { fieldText, reportIssue } from '@saleta/core/wording/field-problems';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type PathValue,
  get,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import { useWords } from '../i18n/use-words';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The field under which a refusal is shown, by its code. */
export type Placing<Input extends FieldValues> = Partial<Record<ProblemCode, FieldPath<Input>>>;

export interface Form<Input extends FieldValues, Output> {
  values: Input;
  dirty: boolean;
  invalid: boolean;
  /** What a field component needs to edit one value. */
  field: <Name extends FieldPath<Input>>(name: Name) => FieldProps<PathValue<Input, Name>>;
  /**
   * Validates and then saves. A refusal that is about a field shows under it: one that the server
   * ties to a field, or one whose code `under` places. Any other is thrown.
   */
  submit: (save: (output: Output) => unknown, under?: Placing<Input>) => () => Promise<void>;
}

/** A field that holds a list shows the first error among its items. */
function firstMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}

/** A form checked by the schema that the server uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaults: NoInfer<Input>,
): Form<Input, Output> {
  const { language, f } = useWords();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: reportIssue }),
    defaultValues: defaults as DefaultValues<Input>,
  });
  const values = useWatch({ control: form.control }) as Input;
  const { errors, isDirty, isSubmitted } = form.formState;

  function placeOrThrow(error: unknown, under: Placing<Input>): void {
    if (!(error instanceof Problem)) throw error;
    const name = under[error.code];
    const fields = name ? { [name]: f.problem(error) } : (error.details.fields ?? {});
    const placed = Object.entries(fields).filter(([path]) => typeof get(values, path) === 'string');
    for (const [path, message] of placed) form.setError(path as FieldPath<Input>, { message });
    if (placed.length === 0) throw error;
  }

  return {
    values,
    dirty: isDirty,
    invalid: Object.keys(errors).length > 0,
    field(name) {
      const reported = firstMessage(get(errors, name));
      const current: unknown = get(values, name);
      return {
        value: current as PathValue<Input, typeof name>,
        error: reported && fieldText(reported, language),
        onChange(value) {
          form.setValue(name, value, { shouldDirty: true });
          if (isSubmitted) void form.trigger();
        },
      };
    },
    submit:
      (save, under = {}) =>
      () =>
        form.handleSubmit(async (output) => {
          try {
            await save(output);
          } catch (error) {
            placeOrThrow(error, under);
          }
        })(),
  };
}
