import { useRef, useState } from 'react';

/** Returns whether `action` is running, and a function that starts it unless it already is. */
export function useExclusiveAction(action: () => Promise<void>): [boolean, () => Promise<void>] {
  const [isRunning, setIsRunning] = useState(false);
  // Both taps of a double tap can arrive before the next render.
  const isLocked = useRef(false);

  async function runAction() {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runAction];
}
