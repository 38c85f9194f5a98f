import { screen } from '@testing-library/react-native';
import { createEmptyPreset } from '../../../src/features/presets/utils/presetForm';
import {
  renderConnectedApp,
  renderVehicleInState,
} from '../../support/renderApp';
import {
  answerAlert,
  applyChange,
  getOpenAlert,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

function getPresets(app) {
  return app.stores.preset.getState().presets;
}

function addPreset(app, settings) {
  return applyChange(() =>
    app.stores.preset.getState().savePreset({
      ...createEmptyPreset(),
      name: 'Tunnel',
      amber: 'on',
      ...settings,
    }),
  );
}

function failPresetWrites(storage) {
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      key.startsWith('presets/')
        ? Promise.reject(new Error('Disk full'))
        : setItem(key, value),
    );
}

async function openPresets() {
  await openTab('Settings');
  await pressButton('Presets');
}

async function renderPresetList() {
  const app = await renderConnectedApp();
  await addPreset(app, { name: 'Tunnel' });
  await addPreset(app, { name: 'Bridge' });
  await openPresets();
  return app;
}

async function saveWithName(name) {
  await typeText('Name', name);
  await pressButton('Save');
}

describe('under Settings', () => {
  it('creates a preset', async () => {
    const app = await renderPresetList();
    await pressButton('New preset');

    await selectOption('Mast', 'Raise');
    await selectOption('Display', 'Choose content…');
    await pressButton(/^Arrow left,/);
    await saveWithName(' Exit 12 ');

    expect(getPresets(app)[2]).toMatchObject({
      name: 'Exit 12',
      amber: null,
      mast: 'raise',
      display: { id: 'arrow-left', isSystem: true },
    });
  });

  it('edits a preset', async () => {
    const app = await renderPresetList();
    await pressButton('Edit Tunnel');

    await selectOption('Amber', 'Off');
    await pressButton('Save');

    expect(getPresets(app)).toMatchObject([
      { name: 'Tunnel', amber: 'off' },
      { name: 'Bridge' },
    ]);
  });

  it('reorders presets', async () => {
    const app = await renderPresetList();

    await pressButton('Move Bridge up');

    expect(getPresets(app)).toMatchObject([
      { name: 'Bridge' },
      { name: 'Tunnel' },
    ]);
  });

  it('deletes a preset after confirmation', async () => {
    const app = await renderPresetList();

    await pressButton('Delete Tunnel');
    await answerAlert(app, 'Delete');

    expect(getPresets(app)).toMatchObject([{ name: 'Bridge' }]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['tunnel', 'You already have a preset with this name.'],
    ['Exit 12', 'Choose at least one thing to change.'],
  ])(
    'refuses a new preset named %j without settings with "%s"',
    async (name, expectedText) => {
      await renderPresetList();
      await pressButton('New preset');

      await saveWithName(name);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('asks before it discards changes', async () => {
    const app = await renderPresetList();
    await pressButton('New preset');
    await typeText('Name', 'Exit 12');

    await pressButton('Close');

    expect(getOpenAlert(app).title).toMatch(/^Discard/);
  });
});

describe("saving the vehicle's current state", () => {
  async function saveCurrentState(content) {
    const app = await renderVehicleInState({
      mastState: 'up',
      mastPositionPercent: 100,
      signals: { amber: true, arrow: 'left' },
      incidentStatus: 'working',
    });
    await applyChange(() => app.controller.showContent(content));
    await openPresets();
    await pressButton('Save the vehicle’s current state');
    await saveWithName('Tunnel');
    return app;
  }

  it('takes every setting from the confirmed status', async () => {
    const app = await saveCurrentState(getSystemImage('queue'));

    expect(getPresets(app)).toMatchObject([
      {
        amber: 'on',
        arrow: 'left',
        mast: 'raise',
        incidentStatus: 'working',
        display: { id: 'queue' },
      },
    ]);
  });

  it('saves content that is in no library as an animation', async () => {
    const app = await saveCurrentState({
      ...getSystemImage('queue'),
      id: 'other-phone',
    });

    const animation = await app.stores.library
      .getState()
      .loadAnimation(getPresets(app)[0].display.id);

    expect(animation.frames).toEqual(getSystemImage('queue').frames);
  });
});

it("copies the display's content once when saving its preset takes two attempts", async () => {
  const { controller, storage, stores } = await renderConnectedApp();
  await applyChange(() =>
    controller.showContent({ ...getSystemImage('queue'), id: 'other-phone' }),
  );
  await openPresets();
  await pressButton('Save the vehicle’s current state');
  failPresetWrites(storage);

  await saveWithName('Tunnel');
  await pressButton('Save');

  expect(stores.library.getState().summaries).toHaveLength(1);
});

describe('on Control', () => {
  const ANIMATION = {
    ...getSystemImage('queue'),
    id: '0b1e6c0e-3f0a-4d55-9a53-0d6f5b7a1c11',
    name: 'Slow',
  };

  async function renderWithAnimationPreset(controllerIndex) {
    const app = await renderConnectedApp({ controllerIndex });
    await applyChange(() =>
      app.stores.library.getState().saveAnimation(ANIMATION),
    );
    await addPreset(app, {
      display: { id: ANIMATION.id, name: ANIMATION.name, isSystem: false },
    });
    return app;
  }

  it("shows the preset's animation", async () => {
    const { controller } = await renderWithAnimationPreset(0);

    await pressButton('Tunnel');
    await pressButton('Start');

    expect(controller.getState().content.frames).toEqual(ANIMATION.frames);
  });

  it('says before Start that the animation has another size', async () => {
    await renderWithAnimationPreset(1);

    await pressButton('Tunnel');

    expect(
      screen.getByText('“Slow” has another size than this display'),
    ).toBeOnTheScreen();
  });

  it('says before Start that the animation was deleted', async () => {
    const { stores } = await renderWithAnimationPreset(0);
    await applyChange(() =>
      stores.library.getState().deleteAnimation(ANIMATION.id),
    );

    await pressButton('Tunnel');

    expect(screen.getByText('“Slow” has been deleted')).toBeOnTheScreen();
  });

  it('says before Start that the arrow would oppose the image on the display', async () => {
    const app = await renderConnectedApp();
    await applyChange(() =>
      app.controller.showContent(getSystemImage('merge-left')),
    );
    await addPreset(app, { arrow: 'right' });

    await pressButton('Tunnel');

    expect(
      screen.getByText('The image would point left and the arrow right.'),
    ).toBeOnTheScreen();
  });
});
