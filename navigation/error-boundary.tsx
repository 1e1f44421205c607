import { Component, type ReactNode } from 'react';

import { ErrorScreen } from '@/screens/error-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error. Retrying mounts them again with fresh state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
