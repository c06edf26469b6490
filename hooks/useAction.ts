import { useRef, useState } from 'react';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while a previous call is running, so a double tap acts once. Never rejects. */
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
  /** What the latest call threw, or null. */
  error: unknown;
}

/** Tracks an asynchronous action that the user starts. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await performAction(...actionArguments);
    } catch (actionError) {
      setError(actionError);
      onError?.(actionError);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runAction, isRunning, error };
}
