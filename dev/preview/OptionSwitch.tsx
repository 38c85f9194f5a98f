import type { ReactElement } from 'react';

interface OptionSwitchProps<Value> {
  label: string;
  valuesByLabel: Record<string, Value>;
  /** Defaults to the first option. */
  initialValue?: Value;
  onChange: (value: Value) => void;
}

export function OptionSwitch<const Value>({
  label,
  valuesByLabel,
  initialValue,
  onChange,
}: OptionSwitchProps<Value>): ReactElement {
  const optionLabels = Object.keys(valuesByLabel);
  return (
    <label>
      {label}
      <select
        defaultValue={optionLabels.find(
          optionLabel => valuesByLabel[optionLabel] === initialValue,
        )}
        onChange={event => onChange(valuesByLabel[event.target.value])}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
