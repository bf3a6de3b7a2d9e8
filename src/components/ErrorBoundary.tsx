import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Button, Prompt } from './ui';

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Catches a screen that fails to draw. Going on starts the screens afresh, at Home. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <WayBack onPress={() => this.setState({ hasFailed: false })} />;
  }
}

function WayBack({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <Prompt
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything that you saved is still on this phone."
      >
        <Button variant="filled" label="Go back to Home" onPress={onPress} />
      </Prompt>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
