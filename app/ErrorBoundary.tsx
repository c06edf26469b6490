import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/Screen';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed screen with Retry. React logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollContent>
          <ErrorState error={error} onRetry={() => this.setState({ error: null })} />
        </ScrollContent>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
