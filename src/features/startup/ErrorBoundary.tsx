import {Component, type ReactNode} from 'react';
import {ErrorState} from '../../shared/components/ErrorState';
import {Screen} from '../../shared/components/Screen';
import {i18n} from '../../shared/i18n/i18n';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

/** Replaces a screen that failed to render. "Try again" mounts `children` afresh. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message={i18n.t('startup.renderFailed')}
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
