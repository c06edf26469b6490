import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { SessionContext } from '@/contexts/SessionContext';
import { restoreSession, type Session } from '@/services/session/session';

/** Restores the stored session. A failure goes to the error boundary, which offers Retry. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const dependencies = useDependencies();
  const [session, setSession] = useState<Session | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const restoration = restoreSession(dependencies);
    restoration.then(setSession, setError);
    return () => void restoration.then((restoredSession) => restoredSession.dispose(), setError);
  }, [dependencies]);

  if (error) throw error;
  return session && <SessionContext value={session}>{children}</SessionContext>;
}
