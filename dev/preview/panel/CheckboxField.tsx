import type { ReactElement } from 'react';

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange
}: CheckboxFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type='checkbox'
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
