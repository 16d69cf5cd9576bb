import type {LucideIcon} from 'lucide-react-native';

interface Props {
  label: string;
  icon?: LucideIcon;
  variant?: 'plain' | 'primary' | 'danger';
  /** Without it, the button submits its form. */
  onClick?: () => void;
}

export function Button({label, icon: Icon, variant = 'plain', onClick}: Props) {
  return (
    <button
      type={onClick ? 'button' : 'submit'}
      className={`button ${variant}`}
      onClick={onClick}>
      {Icon && <Icon size={16} />}
      {label}
    </button>
  );
}
