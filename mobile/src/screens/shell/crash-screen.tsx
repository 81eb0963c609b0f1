import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Failure } from '../../ui/states';
import { ColorsProvider } from '../../ui/theme';

/** For a screen that throws, or whose code could not be fetched. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ColorsProvider>
      <Failure error={error} onRetry={() => void retry()} />
    </ColorsProvider>
  );
}
