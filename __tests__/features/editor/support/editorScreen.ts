import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LedMatrix } from '../../../../src/shared/components/LedMatrix';
import {
  advanceTimeAndRender,
  openTab,
  pressButton,
  typeText,
} from '../../../support/screenActions';
import { CANVAS_SIZE, DISPLAY_SIZE } from './testEditor';

const PITCH_DP = CANVAS_SIZE.width / DISPLAY_SIZE.width;

/** The `eventType` values of gesture-handler's native touch events. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export function queryCanvas() {
  return screen.queryByRole('img', { name: /^Drawing area/ });
}

/** Jest runs no layout, so each opened Editor needs this once. */
export function layOutCanvas() {
  fireEvent(queryCanvas(), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
}

/** Emits the device event that the native module sends. `fireGestureHandler` has no touch events. */
export function emitTouch(type, [pixelX, pixelY], id = 0) {
  const touch = {
    id,
    x: (pixelX + 0.5) * PITCH_DP,
    y: (pixelY + 0.5) * PITCH_DP,
  };
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('canvas').handlerTag,
      eventType: TOUCH_EVENT_TYPES[type],
      changedTouches: [touch],
    });
  });
}

export async function drawStroke(...pixels) {
  emitTouch('down', pixels[0]);
  pixels.slice(1).forEach(pixel => emitTouch('move', pixel));
  emitTouch('up', pixels.at(-1));
  await advanceTimeAndRender();
}

/** Sums the lit runs in the path data that the canvas renders. */
export function countCanvasPixels() {
  const { litPath } = within(queryCanvas()).UNSAFE_getByType(LedMatrix).props;
  return [...litPath.matchAll(/h(\d)/g)].reduce(
    (sum, [, runLength]) => sum + Number(runLength),
    0,
  );
}

export function listFrameLabels() {
  return screen
    .getAllByRole('radio', { name: /^Frame / })
    .map(frame => frame.props.accessibilityLabel);
}

/** From any tab to the Editor, with a blank 48×48 animation. */
export async function openNewAnimation(name) {
  await openTab('Library');
  await pressButton('New animation');
  await typeText('Name', name);
  await pressButton('Create');
  layOutCanvas();
}

/** From Library to the Editor. */
export async function openSavedAnimation(name) {
  await pressButton(new RegExp(`^${name},`));
  layOutCanvas();
}

/** Leaves `text` pending. */
export async function insertText(text) {
  await pressButton('Text');
  await typeText('Sign text', text);
  await pressButton('Insert');
}

export async function readSavedFrames(app, name) {
  const { summaries, loadAnimation } = app.stores.library.getState();
  const animation = await loadAnimation(
    summaries.find(summary => summary.name === name).id,
  );
  return animation.frames;
}
