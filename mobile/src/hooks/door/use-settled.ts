import { useEffect, useState } from 'react';

const DOUBLE_TAP = 450;

/**
 * False for a moment after `what` changes. A button that has just appeared under a finger must not
 * take the second half of a double tap.
 */
export function useSettled(what: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(what), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [what]);
  return settled === what;
}
