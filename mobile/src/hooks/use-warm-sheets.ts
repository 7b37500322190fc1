import { SECOND } from '@doorplate/core';
import { useEffect } from 'react';
import { Sheet } from '@/components/ui/sheet';

/** On the web the sheets' libraries start on first use. This spares the first tap that wait. */
export function useWarmSheets() {
  useEffect(() => {
    const timer = setTimeout(() => Sheet, SECOND);
    return () => clearTimeout(timer);
  }, []);
}
