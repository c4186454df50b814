import { Component, type PropsWithChildren } from 'react';

import { ErrorScreen } from './ErrorScreen';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (this.state.hasError) {
      // The children mount afresh, so the navigator starts again on Home.
      return <ErrorScreen onDismiss={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
