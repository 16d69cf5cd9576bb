import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';

interface Props {
  title: string;
  subtitle?: string;
  lines: string[];
  onOpen: () => void;
  onDismiss: () => void;
  children?: ReactNode;
}

export function NotificationCard(props: Props) {
  const {title, subtitle, lines, onOpen, onDismiss, children} = props;

  return (
    <article className="notification" aria-label={title}>
      <button className="notification-content" onClick={onOpen}>
        <span className="notification-title">
          <b>{title}</b> <span className="hint">{subtitle}</span>
        </span>
        {lines.map((line, index) => (
          <span key={index} className="notification-line" dir="auto">
            {line}
          </span>
        ))}
      </button>
      <button className="icon-button" aria-label="Dismiss" onClick={onDismiss}>
        <X size={16} />
      </button>
      {children}
    </article>
  );
}
