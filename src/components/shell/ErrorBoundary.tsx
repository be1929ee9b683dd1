import { Component, type ReactNode } from 'react';

import { reportError } from '../../services/crashes/reportError';

interface ErrorBoundaryProps {
  /** Drawn in place of children that failed. `retry` draws them again. */
  instead: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch = (error: Error) => reportError(error, 'render');

  override render() {
    return this.state.failed ? this.props.instead(() => this.setState({ failed: false })) : this.props.children;
  }
}
