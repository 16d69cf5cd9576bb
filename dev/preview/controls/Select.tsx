import {useId} from 'react';

interface Props<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  defaultValue: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  options,
  defaultValue,
  onChange,
}: Props<Value>) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
