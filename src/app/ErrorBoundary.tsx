import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import type { CrashReporter } from '../services/device';
import { Button, EmptyState } from '../shared/components';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
