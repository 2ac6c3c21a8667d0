import { useState, type ReactElement, type ReactNode } from "react";
import { useWaiting } from "@/hooks/useWaiting";
import { signOut } from "@/lib/account";
import { ConfirmDialog } from "../ConfirmDialog";

/** Gives its child a function that asks, and then signs out. */
export function SignOut({ children }: { children: (ask: () => void) => ReactNode }): ReactElement {
  const [stage, setStage] = useState<"idle" | "asking" | "leaving">("idle");
  const waiting = useWaiting();
  const leave = (): void => {
    setStage("leaving");
    void signOut();
  };
  return (
    <>
      {children(() => setStage("asking"))}
      <ConfirmDialog
        visible={stage !== "idle"}
        title="Sign out?"
        message={
          waiting
            ? `Still waiting to be sent: ${waiting}. Signing out now loses that work for good.`
            : "Everything saved on this device for your account is removed."
        }
        danger={Boolean(waiting)}
        confirmLabel="Sign out"
        loading={stage === "leaving"}
        onConfirm={leave}
        onCancel={() => setStage("idle")}
      />
    </>
  );
}
