import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import { useEditorStore } from '../../hooks/useEditorStore';
import { OptionBar } from './OptionBar';
import { OptionButton } from './OptionButton';

const THICKNESSES = [1, 2, 3, 4];
const SYMMETRY_AXES = ['horizontal', 'vertical'] as const;
const SHAPES = [
  { shape: 'line', isFilled: false, name: 'line', icon: 'vector-line' },
  {
    shape: 'rectangle',
    isFilled: false,
    name: 'rectangle',
    icon: 'square-outline',
  },
  {
    shape: 'rectangle',
    isFilled: true,
    name: 'filledRectangle',
    icon: 'square',
  },
  {
    shape: 'ellipse',
    isFilled: false,
    name: 'ellipse',
    icon: 'circle-outline',
  },
  { shape: 'ellipse', isFilled: true, name: 'filledEllipse', icon: 'circle' },
] as const;

function getSwatchSize(thickness: number): number {
  return 4 + 4 * thickness;
}

export function BrushOptions(): ReactElement {
  const { t } = useTranslation();
  const options = useEditorStore(state => state.toolOptions);
  const setToolOptions = useEditorStore(state => state.setToolOptions);
  const { symmetry } = options;
  return (
    <OptionBar>
      {THICKNESSES.map(thickness => (
        <OptionButton
          key={thickness}
          role="radio"
          label={t('editor.brush.thickness', { thickness })}
          icon="square"
          iconSize={getSwatchSize(thickness)}
          caption={String(thickness)}
          isChecked={thickness === options.thickness}
          onPress={() => setToolOptions({ thickness })}
        />
      ))}
      {SYMMETRY_AXES.map(axis => (
        <OptionButton
          key={axis}
          role="checkbox"
          label={t(`editor.brush.${axis}Symmetry`)}
          icon={`flip-${axis}`}
          isChecked={symmetry[axis]}
          onPress={() =>
            setToolOptions({
              symmetry: { ...symmetry, [axis]: !symmetry[axis] },
            })
          }
        />
      ))}
    </OptionBar>
  );
}

export function ShapeOptions(): ReactElement {
  const { t } = useTranslation();
  const options = useEditorStore(state => state.toolOptions);
  const setToolOptions = useEditorStore(state => state.setToolOptions);
  const { thickness } = options;
  const nextThickness =
    THICKNESSES.find(candidate => candidate > thickness) ?? THICKNESSES[0];
  return (
    <OptionBar>
      {SHAPES.map(({ shape, isFilled, name, icon }) => (
        <OptionButton
          key={name}
          role="radio"
          label={t(`editor.shapes.${name}`)}
          icon={icon}
          isChecked={shape === options.shape && isFilled === options.isFilled}
          onPress={() => setToolOptions({ shape, isFilled })}
        />
      ))}
      <OptionButton
        label={t('editor.brush.thickness', { thickness })}
        icon="format-line-weight"
        caption={String(thickness)}
        onPress={() => setToolOptions({ thickness: nextThickness })}
      />
    </OptionBar>
  );
}

export function FillOptions(): ReactElement {
  const { t } = useTranslation();
  const value = useEditorStore(state => state.toolOptions.fillValue);
  const setToolOptions = useEditorStore(state => state.setToolOptions);
  return (
    <SegmentedControl
      options={[
        { value: 'lit', label: t('editor.fill.lit') },
        { value: 'unlit', label: t('editor.fill.unlit') },
      ]}
      value={value}
      onChange={fillValue => setToolOptions({ fillValue })}
    />
  );
}
