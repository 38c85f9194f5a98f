import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SheetPanel } from '../../src/shared/components/SheetPanel';
import { countEncodedLitPixels } from '../../src/shared/utils/contentSummary';
import { renderSignedInApp } from './renderApp';
import { applyChange, openTab } from './screenActions';

export function saveAnimations(app, contents) {
  return applyChange(() =>
    contents.forEach(app.stores.library.getState().saveAnimation),
  );
}

/** Ends on My animations. */
export async function renderLibrary(contents = []) {
  const app = await renderSignedInApp();
  await saveAnimations(app, contents);
  await openTab('Library');
  return app;
}

/** Returns the accessibility label of each rendered grid cell, in order. */
export function listCellLabels() {
  return screen
    .queryAllByRole('button', { name: /, \d+×\d+, \d+ frames?$/ })
    .map(cell => cell.props.accessibilityLabel);
}

export function longPressCell(label) {
  return applyChange(() => fireGestureHandler(getByGestureTestId(label)));
}

/** Returns the number of lit pixels in the open sheet's preview. */
export function countPreviewPixels() {
  const sheet = screen.UNSAFE_getByType(SheetPanel);
  return countEncodedLitPixels(
    sheet.find(node => typeof node.props.pixels === 'string').props.pixels,
  );
}
