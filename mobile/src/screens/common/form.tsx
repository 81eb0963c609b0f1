import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactNode } from 'react';
import {
  Controller,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { messageOf } from './attempt';

export type Field = ComponentProps<typeof TextField>;

interface Props<Values extends FieldValues, Checked> {
  /** The same rules that the server applies, from typed text to checked values. */
  schema: ZodType<Checked, Values>;
  /** In their order on screen. A field's `defaultValue` is its first text. */
  fields: Record<keyof Values, Field>;
  submitLabel: string;
  isDangerous?: boolean;
  /** What it rejects with is shown over the button, and the text stays. */
  onSubmit: (values: Checked) => Promise<void>;
  /** Between the fields and the button. */
  children?: ReactNode;
}

export function Form<Values extends FieldValues, Checked>({
  schema,
  fields,
  submitLabel,
  isDangerous,
  onSubmit,
  children,
}: Props<Values, Checked>): ReactNode {
  const entries = Object.entries(fields) as [Path<Values>, Field][];
  const { control, handleSubmit, setError, setFocus, formState } = useForm<
    Values,
    unknown,
    Checked
  >({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      entries.map(([name, field]) => [name, field.defaultValue ?? '']),
    ) as DefaultValues<Values>,
  });
  const submit = handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => setError('root', { message: messageOf(error) })),
  );

  return (
    <Column gap={16}>
      {entries.map(([name, props], index) => {
        const next = entries[index + 1]?.[0];
        return (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <TextField
                autoCapitalize="none"
                {...props}
                ref={field.ref}
                defaultValue={undefined}
                value={field.value}
                error={fieldState.error?.message}
                autoCorrect={false}
                enterKeyHint={next ? 'next' : 'go'}
                submitBehavior={next ? 'submit' : 'blurAndSubmit'}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={() => (next ? setFocus(next) : void submit())}
              />
            )}
          />
        );
      })}
      {children}
      {formState.errors.root && <Notice tone="error">{formState.errors.root.message}</Notice>}
      <Button
        label={submitLabel}
        kind={isDangerous ? 'danger' : 'primary'}
        busy={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </Column>
  );
}
