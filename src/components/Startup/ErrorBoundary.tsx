import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { MessageScreen } from './MessageScreen';
import type { CrashReporter } from '../../services/Services';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.captureError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageScreen
        icon={TriangleAlert}
        title="Something went wrong"
        description="Sorry about that. Your lists are safe."
        actions={[
          { label: 'Back to the wheel', onPress: () => this.setState({ hasError: false }) },
        ]}
      />
    );
  }
}
