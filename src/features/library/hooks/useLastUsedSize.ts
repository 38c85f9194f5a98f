import {
  DISPLAY_SIZES,
  type DisplaySize,
} from '../../../shared/types/displaySize';
import { useAppStore } from '../../../store/useAppStore';

/** Returns the size of the connected or last used display. Its identity changes only with its value. */
export function useLastUsedSize(): DisplaySize | null {
  return useAppStore(
    'connection',
    ({ lastUsedController }) =>
      DISPLAY_SIZES.find(
        ({ width, height }) =>
          width === lastUsedController?.displayWidth &&
          height === lastUsedController.displayHeight,
      ) ?? null,
  );
}
