import type { Door } from './engine';

/**
 * Keeps an unattended door running. An uncaught error would close the app, and nobody is there to
 * open it again. Returns the undo.
 */
export function startUpkeep(_door: Door): () => void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => usualHandler(error, false));
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
