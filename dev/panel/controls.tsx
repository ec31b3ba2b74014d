import type { PropsWithChildren, ReactNode } from 'react';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Check({ label, onChange }: { label: string; onChange(isOn: boolean): unknown }): ReactNode {
  return (
    <label>
      <input type="checkbox" onChange={({ target }) => onChange(target.checked)} />
      {label}
    </label>
  );
}

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): unknown;
}

export function Input({ label, value, onChange }: InputProps<string>): ReactNode {
  return (
    <label>
      {label}
      <input value={value} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: InputProps<Value> & { options: readonly Value[] }): ReactNode {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
