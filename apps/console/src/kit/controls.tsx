import { useDebounced } from '@group-savings/core/client';
import type { WriteState } from '@group-savings/core/client';
import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';

export interface ButtonProps extends ComponentProps<'button'> {
  label: string;
  variant?: 'filled' | 'tonal' | 'danger' | 'text';
  write?: WriteState;
}

export function Button({
  label,
  variant = 'tonal',
  write,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={variant}
      disabled={disabled || write?.disabled}
      aria-busy={write?.pending}
      {...rest}>
      {label}
    </button>
  );
}

interface ChipsProps<Value> {
  label: string;
  choices: readonly Value[];
  labelOf: (choice: Value) => string;
  value: Value;
  onChange: (choice: Value) => void;
}

export function Chips<Value extends string>({
  label,
  choices,
  labelOf,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  return (
    <div className="row" role="group" aria-label={label}>
      {choices.map((choice) => (
        <button
          key={choice}
          type="button"
          className="chip"
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}>
          {labelOf(choice)}
        </button>
      ))}
    </div>
  );
}

/** What was typed, once the typing has paused, and the box to type it in. */
export function useSearch(label: string): [search: string | undefined, box: ReactNode] {
  const [typed, setTyped] = useState('');
  const box = (
    <input
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      value={typed}
      onChange={({ target }) => setTyped(target.value)}
    />
  );
  return [useDebounced(typed.trim()) || undefined, box];
}
