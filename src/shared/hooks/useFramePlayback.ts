import { useEffect, useState } from 'react';

/** Returns the index of the frame to show. It advances only while `isPlaying`. */
export function useFramePlayback(
  frames: readonly { durationMs: number }[],
  isPlaying: boolean,
): number {
  const [stepCount, setStepCount] = useState(0);
  const isAnimated = frames.length > 1;
  const frameIndex = isAnimated ? stepCount % frames.length : 0;
  const durationMs =
    isAnimated && isPlaying ? frames[frameIndex].durationMs : null;

  useEffect(() => {
    if (durationMs !== null) {
      const timer = setTimeout(() => setStepCount(stepCount + 1), durationMs);
      return () => clearTimeout(timer);
    }
  }, [durationMs, stepCount]);

  return frameIndex;
}
