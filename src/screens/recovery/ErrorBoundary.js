import {Component} from 'react';
import {RecoveryScreen} from './RecoveryScreen';

/** Replaces a tree that failed to render with the recovery screen, and calls `onError`. */
export class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    const {error} = this.state;
    return error ? (
      <RecoveryScreen
        error={error}
        onRetry={() => this.setState({error: null})}
      />
    ) : (
      this.props.children
    );
  }
}
