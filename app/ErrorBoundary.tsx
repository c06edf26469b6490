import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed screen with Retry. React logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
