import { useCallback, useSyncExternalStore } from 'react';
import type { PhotoDownloadState } from '../../data/photos/download-all';
import { useServices } from '../../data/services';

/** On a fast connection, redrawing for each photo would cost as much as storing it. */
const REDRAW_MS = 250;

/** A change of phase shows at once, and the count a few times a second. */
export function usePhotoProgress(): PhotoDownloadState {
  const { photoDownload } = useServices();
  const subscribe = useCallback(
    (redraw: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      let { phase } = photoDownload.get();
      function show(): void {
        clearTimeout(timeout);
        timeout = undefined;
        phase = photoDownload.get().phase;
        redraw();
      }
      const unsubscribe = photoDownload.subscribe(() => {
        if (phase === 'running' && photoDownload.get().phase === 'running')
          timeout ??= setTimeout(show, REDRAW_MS);
        else show();
      });
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [photoDownload],
  );
  return useSyncExternalStore(subscribe, photoDownload.get);
}
