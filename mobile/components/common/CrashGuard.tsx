import { Component, type ReactNode } from "react";
import { strings } from "@/constants/strings";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Offers a way on when a screen fails to draw. The error is reported to nobody. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { crashed, crashedHint, retry } = strings.common;
    return (
      <EmptyState icon="alert-triangle" title={crashed} message={crashedHint}>
        <Button
          label={retry}
          onPress={() => this.setState({ crashed: false })}
        />
      </EmptyState>
    );
  }
}
