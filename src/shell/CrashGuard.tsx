import { Component, type ReactNode } from 'react';

import { readCache } from '../store/readCache';
import { FailurePage } from './FailurePage';

interface State {
  failure: { error: unknown } | null;
}

/** Shows a failure while drawing, with a way back. Records and drafts are stored already. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  private retry = (): void => {
    readCache.clear();
    this.setState({ failure: null });
  };

  render(): ReactNode {
    const { failure } = this.state;
    return failure ? <FailurePage error={failure.error} onRetry={this.retry} /> : this.props.children;
  }
}
