import { Component } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Sorry about that. Your answers are saved on this phone."
          actionLabel="Start again"
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
