import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/services/door/after-paint';

/** Follows `value` once the screen shows it. `useDeferredValue` would start within that frame. */
export function useAfterPaint<T>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
