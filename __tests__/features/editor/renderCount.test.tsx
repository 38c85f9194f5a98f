import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { EditorCanvas } from '../../../src/features/editor/components/canvas/EditorCanvas';
import { FrameToolbar } from '../../../src/features/editor/components/frames/FrameToolbar';
import { TimelineBar } from '../../../src/features/editor/components/frames/TimelineBar';
import { ToolPanel } from '../../../src/features/editor/components/tools/ToolPanel';
import { EditorContext } from '../../../src/features/editor/hooks/useEditorStore';
import { createI18n } from '../../../src/i18n/createI18n';
import { advanceTimeAndRender } from '../../support/screenActions';
import { emitTouch, layOutCanvas } from './support/editorScreen';
import { createTestEditor } from './support/testEditor';

/** Returns the number of commits per part of the Editor, counted from after its first layout. */
async function renderProfiledEditor() {
  const renderCounts = {};
  const countRender = id => {
    renderCounts[id] += 1;
  };
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <EditorContext value={createTestEditor(['', '', ''])}>
          <Profiler id="canvas" onRender={countRender}>
            <EditorCanvas />
          </Profiler>
          <Profiler id="controls" onRender={countRender}>
            <ToolPanel isCompact={false} />
            <FrameToolbar />
          </Profiler>
          <Profiler id="frameStrip" onRender={countRender}>
            <TimelineBar />
          </Profiler>
        </EditorContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  layOutCanvas();
  await advanceTimeAndRender();
  return Object.assign(renderCounts, { canvas: 0, controls: 0, frameStrip: 0 });
}

/** An element gets a new props object each time that its parent renders. */
function listStripProps() {
  const thumbnails = screen.getAllByRole('radio', { name: /^Frame / });
  return [screen.UNSAFE_getByType(ReorderableList), ...thumbnails].map(
    element => element.props,
  );
}

it('re-renders only the canvas during a stroke', async () => {
  const renderCounts = await renderProfiledEditor();

  emitTouch('down', [0, 0]);
  emitTouch('move', [10, 5]);
  emitTouch('move', [20, 30]);

  expect(renderCounts).toEqual({ canvas: 3, controls: 0, frameStrip: 0 });
});

it('re-renders the edited thumbnail on release, and neither the list nor the other thumbnails', async () => {
  await renderProfiledEditor();
  emitTouch('down', [0, 0]);
  const previousProps = listStripProps();

  emitTouch('up', [20, 30]);

  const [hasListRendered, ...haveThumbnailsRendered] = listStripProps().map(
    (props, index) => props !== previousProps[index],
  );
  expect(hasListRendered).toBe(false);
  expect(haveThumbnailsRendered).toEqual([true, false, false]);
});
