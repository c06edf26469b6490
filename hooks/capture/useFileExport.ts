import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

export interface FileExport {
  /** Opens the share sheet for the URI that `createFile` resolves to. A double tap acts once. */
  shareFile(mimeType: string, createFile: (signal: AbortSignal) => Promise<string>): Promise<void>;
  /** Takes effect at once, even during a stalled download. */
  cancelExport(): void;
  isRunning: boolean;
  error: unknown;
}

/** Unmounting cancels the export, so the share sheet never opens over the lock screen. */
export function useFileExport(): FileExport {
  const { sharing } = useDependencies().device;
  const controllerRef = useRef<AbortController | null>(null);
  const [status, setStatus] = useState({ isRunning: false, error: null as unknown });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function endExport(error: unknown): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setStatus({ isRunning: false, error });
  }

  return {
    ...status,
    cancelExport: () => endExport(null),
    async shareFile(mimeType, createFile) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setStatus({ isRunning: true, error: null });
      try {
        const uri = await createFile(signal);
        if (signal.aborted) return;
        await sharing.shareFile(uri, mimeType);
        endExport(null);
      } catch (error) {
        if (!signal.aborted) endExport(error);
      }
    },
  };
}
