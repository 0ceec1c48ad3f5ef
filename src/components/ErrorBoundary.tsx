import { Component, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ fallback(error: Error, retry: () => void): ReactNode }>;
type State = { error?: Error };

/** Shows its fallback in place of children that throw while they are drawn. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = {};

  static getDerivedStateFromError(thrown: unknown): State {
    return { error: thrown instanceof Error ? thrown : new Error(String(thrown)) };
  }

  retry = () => this.setState({ error: undefined });

  render() {
    const { error } = this.state;
    return error ? this.props.fallback(error, this.retry) : this.props.children;
  }
}
