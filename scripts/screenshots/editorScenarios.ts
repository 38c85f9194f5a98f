import { openNewAnimation } from '../../dev/server/editorPage';
import type { Scenario, ScenarioContext } from './scenario';

async function captureDrawing(context: ScenarioContext): Promise<void> {
  const { captureScreen, page, pressButton, signIn, t } = context;
  await signIn();
  const editor = await openNewAnimation(context, 'Arrow L', {
    width: 48,
    height: 48,
  });
  await captureScreen('blank');
  await editor.selectRadio(t('editor.brush.thickness', { thickness: 4 }));
  await page
    .getByRole('checkbox', { name: t('editor.brush.verticalSymmetry') })
    .click();
  for (const x of [27, 16, 5]) {
    await editor.drawStroke([x, 23], [x + 14, 9]);
    await pressButton(t('editor.frames.duplicate'));
  }
  await editor.selectRadio(t('editor.tools.fill'));
  await editor.selectRadio(t('editor.fill.unlit'));
  await editor.drawStroke([27, 23]);
  await captureScreen('fill');
  await page
    .getByRole('checkbox', { name: t('editor.tools.onionSkin') })
    .click();
  await editor.selectRadio(t('editor.tools.pen'));
  await captureScreen('onion-skin');
  await pressButton(t('editor.tools.more'));
  await captureScreen('transforms');
  await pressButton(t('common.close'));
  await editor.selectInterval('1 s');
  await pressButton(t('editor.frames.options'));
  await captureScreen('frame-options');
  await pressButton(t('common.close'));
  await pressButton(t('editor.play'));
  await captureScreen('playing');
  await pressButton(t('common.back'));
  await captureScreen('unsaved-changes');
}

async function captureStamps(context: ScenarioContext): Promise<void> {
  const { captureScreen, page, pressButton, signIn, t } = context;
  await signIn();
  const editor = await openNewAnimation(context, 'Ongeval rechter rijstrook', {
    width: 96,
    height: 48,
  });
  await pressButton(t('editor.tools.image'));
  await editor.selectRadio('48×48');
  await captureScreen('images');
  await page
    .getByRole('button', { name: /, 48×48, / })
    .first()
    .click();
  await editor.drawStroke([48, 24], [24, 24]);
  await pressButton(t('editor.stamp.apply'));
  await pressButton(t('editor.tools.text'));
  const textField = page.getByRole('textbox', { name: t('editor.text.label') });
  await textField.fill('ÉÉN RIJ Ω');
  await captureScreen('text-error');
  await textField.fill('ÉÉN RIJ');
  await editor.selectRadio(t('editor.text.areas.halfWidth'));
  await captureScreen('text');
  await pressButton(t('editor.text.insert'));
  await editor.drawStroke([48, 24], [72, 24]);
  await captureScreen('positioning');
  await pressButton(t('editor.stamp.apply'));
  await editor.selectRadio(t('editor.tools.zoom'));
  await pressButton(t('editor.zoom.in'));
  await captureScreen('zoomed');
}

async function captureSaving(context: ScenarioContext): Promise<void> {
  const { captureScreen, page, pressButton, signIn, t } = context;
  const size = { width: 64, height: 32 };
  await signIn();
  const editor = await openNewAnimation(context, 'Lamp', size);
  await pressButton(t('common.save'));
  await captureScreen('blank-frame');
  await editor.selectRadio(t('editor.tools.shape'));
  await editor.selectRadio(t('editor.shapes.filledEllipse'));
  await editor.drawStroke([22, 6], [41, 25]);
  await editor.selectRadio(t('editor.shapes.ellipse'));
  await editor.drawStroke([4, 1], [59, 30]);
  await editor.selectInterval('100 ms');
  await captureScreen('shapes');
  await pressButton(t('editor.frames.add'));

  await page.reload();
  const otherEditor = await openNewAnimation(context, 'Lamp', size);
  await otherEditor.drawStroke([4, 4], [59, 27]);
  await pressButton(t('common.save'));
  await captureScreen('draft-offer');
  await pressButton(t('editor.draft.continue'));
  await pressButton(t('common.save'));
  await captureScreen('flash-warning');
  await pressButton(t('editor.flash.keep'));
  await captureScreen('duplicate-name');
}

async function captureMissingDraft(context: ScenarioContext): Promise<void> {
  const { captureScreen, evaluateFakes, page, pressButton, signIn, t } =
    context;
  await signIn();
  const editor = await openNewAnimation(context, 'Arrow L', {
    width: 48,
    height: 48,
  });
  await editor.drawStroke([4, 4]);
  await evaluateFakes(async ({ storage }) => {
    const keys = await storage.getAllKeys();
    const [draftKey] = keys.filter(key => key.startsWith('drafts/'));
    await storage.removeItem(draftKey);
  });
  await page.reload();
  await pressButton(t('editor.draft.continue'));
  await captureScreen('missing-draft');
}

export const editorScenarios: Record<string, Scenario> = {
  'editor-drawing': captureDrawing,
  'editor-stamps': captureStamps,
  'editor-saving': captureSaving,
  'editor-errors': captureMissingDraft,
};
