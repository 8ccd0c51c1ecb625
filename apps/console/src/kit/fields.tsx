import { koreanDay, parseWon } from '@group-savings/core';
import { useId } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { get, useController, useFormContext, useFormState } from 'react-hook-form';
import type { FieldError, UseFormRegisterReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hintText } from '../services/api';
import { useDates } from '../services/language';

interface FieldProps {
  /** The path in the route's body, such as `options.0.name`. */
  name: string;
  label: string;
  hint?: string;
  /** When blank, it is left out. */
  optional?: boolean;
  /** When blank, it is sent as null. */
  nullable?: boolean;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** The label, hint and error around any control. */
export function Field({
  name,
  label,
  hint,
  optional,
  nullable,
  children,
}: FieldProps & { children: (control: ControlProps) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const error: FieldError | undefined = get(useFormState({ name }).errors, name);
  return (
    <div className="field">
      <label htmlFor={id}>
        {label}
        {(optional || nullable) && <span className="subtle"> {t('common.optional')}</span>}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-hint` })}
      <small id={`${id}-hint`} className={error && 'late'} aria-live="polite">
        {error ? hintText(error.message ?? error.root?.message) : hint}
      </small>
    </div>
  );
}

type Reader = (typed: string) => unknown;

function useRegistered(
  { name, optional, nullable }: FieldProps,
  read: Reader = String
): UseFormRegisterReturn {
  return useFormContext().register(name, {
    setValueAs(value: unknown) {
      const typed = String(value ?? '');
      if (typed.trim() || !(optional || nullable)) return read(typed);
      return nullable ? null : undefined;
    },
  });
}

type TextFieldProps = FieldProps &
  Pick<ComponentProps<'input'>, 'type' | 'inputMode' | 'autoComplete' | 'placeholder'> & {
    /** Makes it a text area. */
    rows?: number;
    /** Turns the typed text into the body's value. */
    read?: Reader;
  };

export function TextField({
  rows,
  read,
  type,
  inputMode,
  autoComplete = 'off',
  placeholder,
  ...field
}: TextFieldProps): ReactNode {
  const input = { inputMode, autoComplete, placeholder, ...useRegistered(field, read) };
  return (
    <Field {...field}>
      {(control) =>
        rows ? (
          <textarea rows={rows} {...input} {...control} />
        ) : (
          <input type={type} {...input} {...control} />
        )
      }
    </Field>
  );
}

/** Won, points or a count, typed with or without separators. */
export function NumberField(field: FieldProps): ReactNode {
  return <TextField {...field} inputMode="numeric" read={(typed) => parseWon(typed) ?? typed} />;
}

export function SelectField({
  options,
  ...field
}: FieldProps & { options: { value: string; label: string }[] }): ReactNode {
  const { t } = useTranslation();
  const select = useRegistered(field);
  return (
    <Field {...field}>
      {(control) => (
        <select {...select} {...control}>
          <option value="">{field.optional || field.nullable ? '—' : t('common.choose')}</option>
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function CheckField({ name, label }: Pick<FieldProps, 'name' | 'label'>): ReactNode {
  const { register } = useFormContext();
  return (
    <label className="row">
      <input type="checkbox" {...register(name)} />
      {label}
    </label>
  );
}

/** An instant, typed in Korea time whatever the browser's zone. */
export function InstantField(props: Omit<FieldProps, 'nullable'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { value, onChange } = useController({ name: props.name }).field;
  return (
    <Field hint={t('common.koreaTime')} {...props}>
      {(control) => (
        <input
          type="datetime-local"
          max="9999-12-31T00:00"
          defaultValue={value ? `${koreanDay(value)}T${dates.time(value)}` : ''}
          onChange={({ target }) =>
            onChange(target.value ? `${target.value}:00+09:00` : props.optional ? undefined : '')
          }
          {...control}
        />
      )}
    </Field>
  );
}
