import { Component, type ReactNode } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Keeps one broken screen, or a part of the web app that could not be fetched, from blanking the rest. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen column="narrow" centered>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="This screen could not be shown"
          hint="Nothing you saved is lost."
          action={
            <Button
              title="Try again"
              variant="outline"
              small
              onPress={() => this.setState({ failed: false })}
            />
          }
        />
      </Screen>
    );
  }
}
