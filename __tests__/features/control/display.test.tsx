import { screen, within } from '@testing-library/react-native';
import { colors } from '../../../src/shared/constants/theme';
import { decodeBitmap } from '../../../src/shared/utils/bitmap';
import { createBitmapPath } from '../../../src/shared/utils/bitmapPath';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  chooseContent,
  openTab,
  pressButton,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

const ACCIDENT = getSystemImage('accident');

function getFramePath(frameIndex) {
  return createBitmapPath(
    decodeBitmap(ACCIDENT.frames[frameIndex].pixels, ACCIDENT),
  );
}

function getPreviewPath() {
  const preview = screen.getByTestId('displayPreview', {
    includeHiddenElements: true,
  });
  return within(preview).UNSAFE_getByProps({ stroke: colors.ledLit }).props.d;
}

async function renderWithContent(content) {
  const app = await renderConnectedApp();
  await applyChange(() => app.controller.showContent(content));
  return app;
}

it('previews what is on the display', async () => {
  await renderWithContent(ACCIDENT);

  expect(getPreviewPath()).toBe(getFramePath(0));
});

it("plays the preview at the content's intervals", async () => {
  await renderWithContent(ACCIDENT);

  await advanceTimeAndRender(2000);

  expect(getPreviewPath()).toBe(getFramePath(1));
});

it('stops playing the preview while another tab is open', async () => {
  await renderWithContent(ACCIDENT);
  await openTab('Settings');

  await advanceTimeAndRender(2000);

  expect(getPreviewPath()).toBe(getFramePath(0));
});

it('does not preview chosen content as being on the display', async () => {
  await renderWithContent(ACCIDENT);

  await chooseContent('Lane closed');

  expect(screen.getByText('Chosen, not sent yet')).toBeOnTheScreen();
  expect(getPreviewPath()).toBe(getFramePath(0));
});

it('disables Send until content is chosen', async () => {
  await renderConnectedApp();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('clears the display with Blank', async () => {
  const { controller } = await renderWithContent(ACCIDENT);

  await pressButton('Blank');

  expect(controller.getState().content).toBeNull();
});

it("saves another user's content from the display to My animations", async () => {
  await renderWithContent({ ...ACCIDENT, id: 'other-phone', name: 'Tunnel' });

  await pressButton('Save to My animations');
  await openTab('Library');

  expect(
    screen.getByRole('button', { name: /^Tunnel, .*2 frames/ }),
  ).toBeOnTheScreen();
});
