import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Shows `element` as the sheet with this id, or removes that sheet when `element` is null. */
type SetSheet = (sheetId: string, element: ReactNode) => void;

export const SetSheetContext = createContext<SetSheet>(() => {
  throw new Error('Sheet requires a SheetProvider ancestor');
});

export const HasOpenSheetContext = createContext(false);

interface SheetProviderProps extends PropsWithChildren {
  /** Drawn above every sheet, and clear of the keyboard. */
  overlay?: ReactNode;
}

/**
 * Draws sheets above `children` in the same native view tree. A `Modal` would cover toasts and
 * the Stop banner, and on iOS it cannot open while another one closes.
 */
export function SheetProvider({
  children,
  overlay,
}: SheetProviderProps): ReactElement {
  const [sheets, setSheets] = useState<ReadonlyMap<string, ReactNode>>(
    new Map(),
  );

  const setSheet = useCallback<SetSheet>((sheetId, element) => {
    setSheets(currentSheets => {
      const nextSheets = new Map(currentSheets);
      if (element === null) {
        nextSheets.delete(sheetId);
      } else {
        nextSheets.set(sheetId, element);
      }
      return nextSheets;
    });
  }, []);

  return (
    <SetSheetContext value={setSheet}>
      <HasOpenSheetContext value={sheets.size > 0}>
        <View
          aria-hidden={sheets.size > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
        {/* Always mounted: it would miss a keyboard that opened before it did. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          <View style={styles.layer}>
            {[...sheets].map(([sheetId, element], index) => (
              <View
                key={sheetId}
                aria-hidden={index < sheets.size - 1}
                collapsable={false}
                style={StyleSheet.absoluteFill}
              >
                {element}
              </View>
            ))}
            {overlay}
          </View>
        </KeyboardAvoidingView>
      </HasOpenSheetContext>
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
