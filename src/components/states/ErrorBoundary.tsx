import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback: (error: unknown, clearError: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: unknown;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error
      ? this.props.renderFallback(error, () => this.setState({ error: null }))
      : this.props.children;
  }
}
