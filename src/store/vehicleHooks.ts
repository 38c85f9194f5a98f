import type { ControllerRecord } from '@wegbaken/contracts/api';
import { useShallow } from 'zustand/react/shallow';
import type { Frame } from '../shared/types/animation';
import type { StatusSnapshot } from '../shared/types/status';
import { useAppStore } from './useAppStore';

export interface DisplayedContent {
  id: string;
  /** For a system image, in the user's language. */
  name: string;
  isSystem: boolean;
  /** Null until they have been read back from the controller. */
  frames: Frame[] | null;
}

/**
 * Selects from the confirmed status, for components that render only when there is one.
 * The selection is compared shallowly, so an unchanged status causes no render.
 */
export function useSnapshot<Value>(
  selectValue: (snapshot: StatusSnapshot) => Value,
): Value {
  return useAppStore(
    'status',
    useShallow(({ snapshot }) => {
      if (snapshot === null) {
        throw new Error('useSnapshot requires a status snapshot');
      }
      return selectValue(snapshot);
    }),
  );
}

/** Returns what the controller reports on its display, or null when the display is blank. */
export function useDisplayedContent(): DisplayedContent | null {
  const [isOn, id, sentName, contentHash] = useSnapshot(
    snapshot =>
      [
        snapshot.displayOn,
        snapshot.displayContentId ?? '',
        snapshot.contentName ?? '',
        snapshot.contentHash ?? '',
      ] as const,
  );
  const language = useAppStore('settings', state => state.language);
  const systemImage = useAppStore('catalogue', ({ catalogue }) =>
    catalogue.images.find(image => image.id === id),
  );
  const frames = useAppStore(
    'display',
    state => state.framesByContentHash.get(contentHash) ?? null,
  );
  return isOn
    ? {
        id,
        name: systemImage?.names[language] ?? sentName,
        isSystem: systemImage !== undefined,
        frames,
      }
    : null;
}

/** Returns what the backend has confirmed about this vehicle, or undefined before it has answered. */
export function useControllerRecord(): ControllerRecord | undefined {
  const controllerId = useSnapshot(snapshot => snapshot.controllerId);
  return useAppStore(
    'controllerRecord',
    useShallow(state => state.recordsByControllerId.get(controllerId)),
  );
}
