import { createNoiseContent } from '../../shared/services/controller/support/fixtures';
import { createContent } from '../../support/animations';

/** Noise is sent raw, in many chunks. Sparse content is sent compressed, in few. */
function createPatternContent(name, { frameCount, pattern }, displaySize) {
  const content = createContent(name, {
    ...displaySize,
    pixelPrefixes: Array(frameCount).fill('/'),
  });
  const { frames } =
    pattern === 'noise'
      ? createNoiseContent(pattern, frameCount, displaySize)
      : content;
  return { ...content, frames };
}

/** Records a display request and returns its uniquely named content, or null for a null `description`. */
export function requestDisplay({ controller, trace }, description) {
  const name = `Content ${trace.getEvents('displayRequested').length + 1}`;
  const content =
    description &&
    createPatternContent(name, description, controller.displaySize);
  trace.addEvent('displayRequested', {
    controllerId: controller.serialNumber,
    content,
  });
  return content;
}
