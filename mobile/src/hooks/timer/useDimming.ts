import { useEffect, useRef, useState } from 'react';

const IDLE_TIMEOUT_MS = 30_000;

interface Dimming {
  isDimmed: boolean;
  /** Undims, and restarts the idle timeout. */
  reportActivity: () => void;
}

/** Dims after 30 s without activity. A change of `resetKey` counts as activity. */
export function useDimming(isEnabled: boolean, resetKey: unknown): Dimming {
  const [isDimmed, setIsDimmed] = useState(false);
  const restartTimeout = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const startTimeout = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => setIsDimmed(true), IDLE_TIMEOUT_MS);
    let timeout = startTimeout();
    restartTimeout.current = () => {
      clearTimeout(timeout);
      timeout = startTimeout();
    };
    return () => {
      clearTimeout(timeout);
      restartTimeout.current = null;
      setIsDimmed(false);
    };
  }, [isEnabled, resetKey]);

  function reportActivity(): void {
    setIsDimmed(false);
    restartTimeout.current?.();
  }

  return { isDimmed, reportActivity };
}
