import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren } from 'react';

import { reportError } from '../../services/crashes/reportError';
import Trouble from './Trouble';

export default class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch = (error: Error) => reportError(error, 'render');

  override render() {
    return this.state.failed ? <Trouble reason="crash" onRetry={reloadAppAsync} /> : this.props.children;
  }
}
