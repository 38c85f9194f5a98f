import { screen } from '@testing-library/react-native';
import { createContent } from '../../support/animations';
import { INSPECTOR } from '../../support/createTestApp';
import {
  listCellLabels,
  renderLibrary,
  saveAnimations,
} from '../../support/libraryScreen';
import { renderRestartedApp } from '../../support/renderApp';
import {
  answerAlert,
  applyChange,
  getOpenAlert,
  openTab,
  pressButton,
  submitCredentials,
} from '../../support/screenActions';
import {
  countCanvasPixels,
  drawStroke,
  insertText,
  layOutCanvas,
  openNewAnimation,
  openSavedAnimation,
} from './support/editorScreen';

/** Has 6 lit pixels. */
const SAVED_CONTENT = createContent('Arrow L');

let app;

beforeEach(async () => {
  app = await renderLibrary([SAVED_CONTENT]);
  await openSavedAnimation('Arrow L');
  await drawStroke([0, 9], [9, 9]);
});

async function continueDraft() {
  await pressButton('Continue');
  layOutCanvas();
}

function expireSession() {
  const { session, expireToken } = app.stores.session.getState();
  return applyChange(() => expireToken(session.idToken));
}

describe('after the app is killed', () => {
  beforeEach(async () => {
    app = await renderRestartedApp(app);
  });

  it('offers the draft with the last stroke', async () => {
    await continueDraft();

    expect(countCanvasPixels()).toBe(16);
  });

  it('treats the continued draft as unsaved', async () => {
    await continueDraft();

    await pressButton('Back');

    expect(getOpenAlert(app).title).toBe('Save changes?');
  });

  it('returns to Library when a draft opened from Vehicles is saved', async () => {
    await continueDraft();

    await pressButton('Save');

    expect(listCellLabels()).toEqual(['Arrow L, 48×48, 1 frame']);
  });

  it('opens the draft when its animation is opened from Library', async () => {
    await openTab('Library');

    await openSavedAnimation('Arrow L');

    expect(countCanvasPixels()).toBe(16);
  });

  it('keeps the draft while another animation is edited and saved', async () => {
    await openNewAnimation('Other');
    await drawStroke([0, 0]);
    await pressButton('Save');

    await continueDraft();

    expect(countCanvasPixels()).toBe(16);
  });

  it('continues under the name that the animation has now', async () => {
    await saveAnimations(app, [{ ...SAVED_CONTENT, name: 'Renamed' }]);

    await continueDraft();

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it('opens the saved animation once the draft is discarded', async () => {
    await pressButton('Discard draft');
    await answerAlert(app, 'Discard');
    await openTab('Library');

    await openSavedAnimation('Arrow L');

    expect(countCanvasPixels()).toBe(6);
  });
});

it('shows an error when neither the draft nor its animation can be read', async () => {
  await renderRestartedApp(app);
  jest.spyOn(app.storage, 'getItem').mockResolvedValue('{');

  await pressButton('Continue');

  expect(screen.getByText('This animation cannot be opened')).toBeOnTheScreen();
});

it('restores pending text as pending', async () => {
  await insertText('FILE');
  await renderRestartedApp(app);

  await continueDraft();

  expect(countCanvasPixels()).toBe(16);
  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

it('leaves no draft when every edit is undone', async () => {
  await pressButton('Undo');

  await renderRestartedApp(app);

  expect(screen.queryByText('Unsaved draft')).toBeNull();
});

describe('session expiry', () => {
  it('opens Sign-in without an alert', async () => {
    await expireSession();

    expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
    expect(getOpenAlert(app)).toBeNull();
  });

  it('keeps the last stroke for the next sign-in', async () => {
    await expireSession();
    await submitCredentials(INSPECTOR);

    await continueDraft();

    expect(countCanvasPixels()).toBe(16);
  });

  it('keeps the draft when Save is chosen after the expiry', async () => {
    await pressButton('Back');
    await expireSession();
    await answerAlert(app, 'Save');
    await submitCredentials(INSPECTOR);

    await continueDraft();

    expect(countCanvasPixels()).toBe(16);
  });
});
