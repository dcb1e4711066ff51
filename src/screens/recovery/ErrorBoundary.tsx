import {Component, type ReactNode} from 'react';
import {RenderErrorScreen} from './RenderErrorScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  error: unknown;
}

const INITIAL_STATE: ErrorBoundaryState = {hasError: false, error: null};

/** Replaces a tree that failed to render with a screen from which the user can remount it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = INITIAL_STATE;

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {hasError: true, error};
  }

  render(): ReactNode {
    const {hasError, error} = this.state;
    return hasError ? (
      <RenderErrorScreen error={error} onRestart={() => this.setState(INITIAL_STATE)} />
    ) : (
      this.props.children
    );
  }
}
