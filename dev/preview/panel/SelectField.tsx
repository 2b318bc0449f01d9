import type { ReactElement } from 'react';

interface SelectFieldProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  formatOption?: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SelectField<Option>({
  label,
  options,
  value,
  formatOption = String,
  onChange
}: SelectFieldProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={options.indexOf(value)}
        onChange={({ target }) =>
          onChange(options[target.selectedIndex] as Option)
        }>
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
