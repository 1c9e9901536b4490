import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FatalErrorView } from './FatalErrorView';

interface RenderErrorBoundaryState {
  hasRenderFailed: boolean;
}

export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  RenderErrorBoundaryState
> {
  state: RenderErrorBoundaryState = { hasRenderFailed: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasRenderFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasRenderFailed) {
      return this.props.children;
    }
    return (
      <FatalErrorView
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasRenderFailed: false })}
      />
    );
  }
}
