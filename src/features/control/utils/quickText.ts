import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DisplayContent, Frame } from '../../../shared/types/animation';
import type { DisplaySize } from '../../../shared/types/displaySize';
import { QUICK_TEXT_ID_PREFIX } from '../../../shared/types/recentContent';
import {
  normalizeName,
  truncateName,
} from '../../../shared/utils/animationName';
import { encodeBitmap } from '../../../shared/utils/bitmap';
import { normalizeText } from '../../../shared/utils/text/textInput';
import {
  layOutTextPhases,
  type TextLayoutError,
} from '../../../shared/utils/text/textLayout';

const PHASE_DURATION_MS = 2000;
const ID_HASH_LENGTH = 16;

export type QuickText =
  { result: 'ok'; content: DisplayContent } | TextLayoutError;

/** Equal text gets an equal id, so that it appears once in recent content. */
function createQuickTextId(text: string): string {
  const hash = bytesToHex(sha256(utf8ToBytes(normalizeText(text))));
  return QUICK_TEXT_ID_PREFIX + hash.slice(0, ID_HASH_LENGTH);
}

/** Fits `text` to the display in one phase, or in two that alternate. */
export function createQuickText(text: string, size: DisplaySize): QuickText {
  const layout = layOutTextPhases(text, size);
  if (layout.result !== 'ok') {
    return layout;
  }
  return {
    result: 'ok',
    content: {
      id: createQuickTextId(text),
      name: truncateName(normalizeName(text)),
      width: size.width,
      height: size.height,
      frames: layout.bitmaps.map<Frame>((bitmap, index) => ({
        index,
        durationMs: PHASE_DURATION_MS,
        pixels: encodeBitmap(bitmap),
      })),
    },
  };
}
