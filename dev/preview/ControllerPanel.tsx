import type { ReactElement } from 'react';
import type { FakeController } from '../controller/fakeController';
import { OptionSwitch } from './OptionSwitch';
import { useSubjectValue } from './useSubjectValue';
import { VehicleDrawing } from './VehicleDrawing';

interface ControllerPanelProps {
  controller: FakeController;
}

export function ControllerPanel({
  controller,
}: ControllerPanelProps): ReactElement {
  const state = useSubjectValue(controller.state$);
  return (
    <>
      <VehicleDrawing state={state} size={controller.displaySize} />
      <h2>Fault switches</h2>
      <OptionSwitch
        label="Controller mode"
        valuesByLabel={{
          acknowledge: 'acknowledge',
          refuse: 'refuse',
          'never acknowledge': 'neverAcknowledge',
          drop: 'drop',
        }}
        initialValue={controller.getMode()}
        onChange={controller.setMode}
      />
      <OptionSwitch
        label="Brake sensor"
        valuesByLabel={{ set: true, off: false, 'not fitted': null }}
        initialValue={state.parkingBrake}
        onChange={parkingBrake => controller.updateState({ parkingBrake })}
      />
      <OptionSwitch
        label="Battery sensor"
        valuesByLabel={{ charged: 12.6, low: 11.2 }}
        initialValue={state.batteryVolts}
        onChange={batteryVolts => controller.updateState({ batteryVolts })}
      />
    </>
  );
}
