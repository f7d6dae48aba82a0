import { Component, type ReactNode } from "react";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { crashed, crashedHint, retry } = useWords().common;
  return (
    <EmptyState
      icon="alert-triangle"
      tone="accent"
      title={crashed}
      message={crashedHint}
    >
      <Button label={retry} onPress={onRetry} />
    </EmptyState>
  );
}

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
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
