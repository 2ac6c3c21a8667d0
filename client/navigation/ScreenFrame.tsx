import { Suspense, type ReactElement } from "react";
import { Spinner } from "@/components";
import { ErrorBoundary } from "@/components/ErrorBoundary";

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
