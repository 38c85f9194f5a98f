import { useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { SetSheetContext } from './SheetProvider';

/**
 * A bottom sheet that is open while it is mounted and its screen has focus.
 * Its children render under `SheetProvider`, outside the screen's own contexts.
 */
export function Sheet(props: SheetProps): null {
  const setSheet = useContext(SetSheetContext);
  const sheetId = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    setSheet(sheetId, isFocused ? <SheetPanel {...props} /> : null);
  }, [isFocused, props, setSheet, sheetId]);

  useLayoutEffect(() => () => setSheet(sheetId, null), [setSheet, sheetId]);

  return null;
}
