import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../services/crashReporter';
import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Reports a render error and shows the recovery screen. The store, and with it the lock, is unaffected. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
