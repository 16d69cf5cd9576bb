import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

interface Props {
  icon: LucideIcon;
  title: string;
  actions: {label: string; onClick: () => void}[];
  children?: ReactNode;
}

export function SystemDialog({icon: Icon, title, actions, children}: Props) {
  return (
    <div className="system-overlay scrim">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <Icon size={28} />
        <h2>{title}</h2>
        {children}
        <div className="system-dialog-actions">
          {actions.map(({label, onClick}) => (
            <button key={label} onClick={onClick}>
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
