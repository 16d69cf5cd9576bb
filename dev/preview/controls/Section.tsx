import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Section({icon: Icon, title, children}: Props) {
  return (
    <section className="section" aria-label={title}>
      <h2>
        <Icon size={15} />
        {title}
      </h2>
      {children}
    </section>
  );
}
