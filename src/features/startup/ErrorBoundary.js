import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        icon="exclamation-triangle"
        title="Something went wrong"
        message="Yarrow couldn’t show this screen. Everything you saved is still here."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
