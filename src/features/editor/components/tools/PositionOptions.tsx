import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../../../shared/utils/bitmap';
import { OptionBar } from './OptionBar';
import { OptionButton } from './OptionButton';

const STEPS = [
  { direction: 'left', offset: { x: -1, y: 0 } },
  { direction: 'up', offset: { x: 0, y: -1 } },
  { direction: 'down', offset: { x: 0, y: 1 } },
  { direction: 'right', offset: { x: 1, y: 0 } },
] as const;

interface PositionOptionsProps {
  onMove: (offset: Point) => void;
  onCentre: () => void;
}

export function PositionOptions({
  onMove,
  onCentre,
}: PositionOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionBar>
      {STEPS.map(({ direction, offset }) => (
        <OptionButton
          key={direction}
          label={t(`editor.position.${direction}`)}
          icon={`arrow-${direction}`}
          onPress={() => onMove(offset)}
        />
      ))}
      <OptionButton
        label={t('editor.position.centre')}
        icon="image-filter-center-focus"
        onPress={onCentre}
      />
    </OptionBar>
  );
}
