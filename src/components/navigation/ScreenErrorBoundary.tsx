import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashNotice } from './CrashNotice';

interface ScreenErrorBoundaryState {
  hasCrashed: boolean;
}

/** Confines a render error to one screen, so that navigation and the outbox keep working. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, ScreenErrorBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
