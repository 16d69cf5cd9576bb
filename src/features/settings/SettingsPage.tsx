import type {ReactNode} from 'react';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {useAppNavigation} from '../common/useAppNavigation';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The scrolling screen, with a back button, that every settings page uses. */
export function SettingsPage({title, children, footer}: SettingsPageProps) {
  const navigation = useAppNavigation();
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={footer}>
      {children}
    </Screen>
  );
}
