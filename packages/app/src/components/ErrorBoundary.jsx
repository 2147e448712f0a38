import { Component } from 'react';

import { FailedState } from './Notices';

/** Calls live outside React, so one goes on while this offers a redraw. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailedState onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
