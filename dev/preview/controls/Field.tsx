import {useId} from 'react';

interface Props {
  label: string;
  value: string;
  isMultiline?: boolean;
  /** A regular expression that the whole value must match before its form submits. */
  pattern?: string;
  onChange: (value: string) => void;
}

export function Field({label, value, isMultiline, pattern, onChange}: Props) {
  const id = useId();
  const Input = isMultiline ? 'textarea' : 'input';

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        dir="auto"
        value={value}
        pattern={pattern}
        required={pattern !== undefined}
        onChange={event => onChange(event.target.value)}
      />
    </div>
  );
}
