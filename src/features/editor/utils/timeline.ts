import {
  type Frame,
  type FrameDurationMs,
  MAX_FRAME_COUNT,
} from '../../../shared/types/animation';

export interface TimelineFrame extends Omit<Frame, 'index'> {
  /** Stays the same when the frame is edited or moved. */
  id: number;
}

/** What undo restores. Each edit below returns its input when it would change nothing. */
export interface Timeline {
  frames: readonly TimelineFrame[];
  selectedIndex: number;
}

export function createTimeline(frames: readonly Frame[]): Timeline {
  return {
    frames: frames.map(({ index, durationMs, pixels }) => ({
      id: index,
      durationMs,
      pixels,
    })),
    selectedIndex: 0,
  };
}

export function exportFrames({ frames }: Timeline): Frame[] {
  return frames.map(({ durationMs, pixels }, index) => ({
    index,
    durationMs,
    pixels,
  }));
}

export function getSelectedFrame({
  frames,
  selectedIndex,
}: Timeline): TimelineFrame {
  return frames[selectedIndex];
}

function mapFrames(
  timeline: Timeline,
  mapFrame: (frame: TimelineFrame, index: number) => TimelineFrame,
): Timeline {
  const frames = timeline.frames.map(mapFrame);
  const isUnchanged = timeline.frames.every(
    ({ pixels, durationMs }, index) =>
      pixels === frames[index].pixels &&
      durationMs === frames[index].durationMs,
  );
  return isUnchanged ? timeline : { ...timeline, frames };
}

export function updateSelectedFrame(
  timeline: Timeline,
  changes: Partial<Omit<TimelineFrame, 'id'>>,
): Timeline {
  return mapFrames(timeline, (frame, index) =>
    index === timeline.selectedIndex ? { ...frame, ...changes } : frame,
  );
}

export function applyDurationToAll(timeline: Timeline): Timeline {
  const { durationMs } = getSelectedFrame(timeline);
  return mapFrames(timeline, frame => ({ ...frame, durationMs }));
}

export function applyMinDuration(
  timeline: Timeline,
  minDurationMs: FrameDurationMs,
): Timeline {
  return mapFrames(timeline, frame =>
    frame.durationMs < minDurationMs
      ? { ...frame, durationMs: minDurationMs }
      : frame,
  );
}

/** Inserts a frame after the selected one, with the same interval, and selects it. */
export function insertFrame(timeline: Timeline, pixels: string): Timeline {
  if (timeline.frames.length >= MAX_FRAME_COUNT) {
    return timeline;
  }
  const id = Math.max(...timeline.frames.map(frame => frame.id)) + 1;
  const selectedIndex = timeline.selectedIndex + 1;
  const frames = [...timeline.frames];
  frames.splice(selectedIndex, 0, {
    ...getSelectedFrame(timeline),
    id,
    pixels,
  });
  return { frames, selectedIndex };
}

export function duplicateSelectedFrame(timeline: Timeline): Timeline {
  return insertFrame(timeline, getSelectedFrame(timeline).pixels);
}

export function deleteSelectedFrame(timeline: Timeline): Timeline {
  if (timeline.frames.length === 1) {
    return timeline;
  }
  const frames = timeline.frames.filter(
    (_, index) => index !== timeline.selectedIndex,
  );
  return {
    frames,
    selectedIndex: Math.min(timeline.selectedIndex, frames.length - 1),
  };
}

/** Moves a frame and selects it. */
export function moveFrame(
  timeline: Timeline,
  fromIndex: number,
  toIndex: number,
): Timeline {
  const frames = [...timeline.frames];
  if (fromIndex === toIndex || !(fromIndex in frames && toIndex in frames)) {
    return timeline;
  }
  const [movedFrame] = frames.splice(fromIndex, 1);
  frames.splice(toIndex, 0, movedFrame);
  return { frames, selectedIndex: toIndex };
}
