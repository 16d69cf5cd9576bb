import type {ReactNode} from 'react';

interface Props {
  layout: 'stack' | 'inline-form';
  onSubmit: () => void;
  children: ReactNode;
}

export function Form({layout, onSubmit, children}: Props) {
  return (
    <form
      className={layout}
      onSubmit={event => {
        event.preventDefault();
        onSubmit();
      }}>
      {children}
    </form>
  );
}
