import { type ReactElement, useState } from 'react';
import { useEditorStore } from '../../hooks/useEditorStore';
import { ImageStampSheet } from '../stamps/ImageStampSheet';
import { StampControls } from '../stamps/StampControls';
import { TextStampSheet } from '../stamps/TextStampSheet';
import { SelectedToolOptions } from './SelectedToolOptions';
import { ToolPalette, type ToolSheet } from './ToolPalette';
import { TransformSheet } from './TransformSheet';

interface ToolPanelProps {
  isCompact: boolean;
}

/** The tools, or the controls of a pending stamp. Both are equally high, so the canvas keeps its size. */
export function ToolPanel({ isCompact }: ToolPanelProps): ReactElement {
  const stamp = useEditorStore(state => state.stamp);
  const [openSheet, setOpenSheet] = useState<ToolSheet | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  if (stamp !== null) {
    return <StampControls stamp={stamp} hasHint={!isCompact} />;
  }
  return (
    <>
      <SelectedToolOptions />
      <ToolPalette isCompact={isCompact} onOpenSheet={setOpenSheet} />
      {openSheet === 'text' && <TextStampSheet onClose={closeSheet} />}
      {openSheet === 'image' && <ImageStampSheet onClose={closeSheet} />}
      {openSheet === 'more' && <TransformSheet onClose={closeSheet} />}
    </>
  );
}
