import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../shared/components/Card';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { PART_ICONS } from '../../../shared/constants/icons';
import type { Arrow, Signals } from '../../../shared/types/status';
import { confirmDirections } from '../../../store/confirmDirections';
import { useAppStore, useStores } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
import { SignalButton } from './SignalButton';

const ARROW_SIDES = ['left', 'right'] as const;

interface SignalsCardProps {
  isDisabled: boolean;
}

export function SignalsCard({ isDisabled }: SignalsCardProps): ReactElement {
  const { t } = useTranslation();
  const signals = useSnapshot(snapshot => snapshot.signals);
  const stores = useStores();
  const sendCommand = useAppStore('command', state => state.sendCommand);
  const pendingChanges = useAppStore(
    'command',
    useShallow(state =>
      state.pendingCommands
        .filter(command => command.type === 'signal')
        .map(command => command.payload),
    ),
  );

  function changeSignals(change: Partial<Signals>): void {
    sendCommand({ type: 'signal', payload: change });
  }

  function isPending(change: Partial<Signals>): boolean {
    return pendingChanges.some(
      ({ amber, arrow }) => amber === change.amber && arrow === change.arrow,
    );
  }

  function getToggledArrow(side: Arrow): Arrow {
    return signals.arrow === side ? 'none' : side;
  }

  async function toggleArrow(side: Arrow): Promise<void> {
    const arrow = getToggledArrow(side);
    if (await confirmDirections(stores, { arrow })) {
      changeSignals({ arrow });
    }
  }

  return (
    <Card title={t('signals.title')}>
      <EqualColumns>
        <SignalButton
          label={t('signals.amber')}
          icon={PART_ICONS.amber}
          isOn={signals.amber}
          isPending={isPending({ amber: !signals.amber })}
          isDisabled={isDisabled}
          onPress={() => changeSignals({ amber: !signals.amber })}
        />
        {ARROW_SIDES.map(side => (
          <SignalButton
            key={side}
            label={t(`commands.arrow.${side}`)}
            icon={`arrow-${side}-bold`}
            isOn={signals.arrow === side}
            isPending={isPending({ arrow: getToggledArrow(side) })}
            isDisabled={isDisabled}
            onPress={() => toggleArrow(side)}
          />
        ))}
        <SignalButton
          label={t('signals.allOff')}
          icon="power"
          isPending={isPending({ amber: false, arrow: 'none' })}
          isDisabled={isDisabled}
          onPress={() => changeSignals({ amber: false, arrow: 'none' })}
        />
      </EqualColumns>
    </Card>
  );
}
