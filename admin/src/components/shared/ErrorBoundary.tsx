import { Component, type ReactNode } from 'react';
import { ErrorState } from './states';

/** Also catches a script that fails to load, as happens to an open tab after a deployment. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? <ErrorState /> : this.props.children;
  }
}
