import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { useEditorStore } from '../../hooks/useEditorStore';

/** As a fraction of one pixel. */
const LINE_WIDTH = 0.2;

/** The centre lines in which the pen and the eraser are reflected. */
export function SymmetryAxes(): ReactElement | null {
  const { width, height } = useEditorStore(state => state.size);
  const symmetry = useEditorStore(state => state.toolOptions.symmetry);
  const tool = useEditorStore(state => state.tool);
  if (tool !== 'pen' && tool !== 'eraser') {
    return null;
  }
  return (
    <G stroke={colors.accentText} strokeWidth={LINE_WIDTH}>
      {symmetry.horizontal && <Path d={`M${width / 2} 0V${height}`} />}
      {symmetry.vertical && <Path d={`M0 ${height / 2}H${width}`} />}
    </G>
  );
}
