import fc from 'fast-check';

const VEHICLE_COUNT = 3;

/** Short durations overlap an exchange. Long ones outlast the 5 s command timeout. */
const durationMs = fc.oneof(
  fc.integer({ min: 1, max: 600 }),
  fc.integer({ min: 1, max: 7000 }),
);
const vehicleIndex = fc.nat(VEHICLE_COUNT - 1);
const mastAction = fc.constantFrom('raise', 'lower', 'stop');
const arrow = fc.constantFrom('none', 'left', 'right');
const incidentStatus = fc.constantFrom('none', 'onScene', 'working', 'cleared');
const signals = fc.oneof(
  fc.record({ amber: fc.boolean() }),
  fc.record({ arrow }),
  fc.constant({ amber: false, arrow: 'none' }),
);

/** Equal fields give equal frames, so some uploads hit the controller's cache. */
const content = fc.record({
  frameCount: fc.constantFrom(1, 1, 1, 2, 2, 4, 9, 24),
  pattern: fc.constantFrom('noise', 'sparse'),
});

const fault = fc.oneof(
  createVariant('drop'),
  createVariant('delay', { delayMs: durationMs }),
  createVariant('duplicate', { delayMs: fc.oneof(fc.constant(0), durationMs) }),
  createVariant('truncate', { length: fc.oneof(fc.nat(19), fc.nat(180)) }),
  createVariant('stall', { durationMs }),
  createVariant('disconnect'),
);

/** In the order in which the app runs them. */
const presetSteps = fc
  .tuple(
    createPresetStep('amber', { amber: fc.constantFrom('on', 'off') }),
    createPresetStep('display', { content: fc.option(content) }),
    createPresetStep('arrow', { arrow }),
    createPresetStep('mast', { action: fc.constantFrom('raise', 'lower') }),
    createPresetStep('incident', { incidentStatus }),
  )
  .map(steps => steps.filter(step => step !== null));

const vehicleChanges = fc.oneof(
  fc.record({ parkingBrake: fc.constantFrom(true, false, null) }),
  fc.record({ batteryVolts: fc.constantFrom(11.2, 12.9) }),
  fc.record({ signals: fc.record({ amber: fc.boolean(), arrow }) }),
  fc.constantFrom({ mastState: 'fault' }, { gpsPosition: null }),
);

function createVariant(type, fields = {}) {
  return fc.record({ type: fc.constant(type), ...fields });
}

function createPresetStep(control, fields) {
  return fc.option(fc.record({ control: fc.constant(control), ...fields }));
}

function createStep(weight, type, fields = {}) {
  return { weight, arbitrary: createVariant(type, fields) };
}

/** Only `wait` lets packets travel, so the steps between two waits overlap. A null content blanks the display. */
const step = fc.oneof(
  createStep(14, 'wait', { durationMs: fc.constant(0) }),
  createStep(20, 'wait', { durationMs }),
  createStep(2, 'wait', { durationMs: fc.constant(20_000) }),
  createStep(5, 'connect', { vehicleIndex }),
  createStep(1, 'disconnect'),
  createStep(9, 'moveMast', { action: mastAction }),
  createStep(4, 'setSignals', { signals }),
  createStep(8, 'setDisplay', { content: fc.option(content) }),
  createStep(2, 'saveIncidentStatus', { incidentStatus }),
  createStep(2, 'startPreset', { presetSteps }),
  createStep(2, 'enterBackground'),
  createStep(1, 'enterForeground'),
  createStep(16, 'injectFault', {
    fault,
    characteristic: fc.constantFrom('request', 'upload', 'response'),
    skipCount: fc.oneof(fc.constant(0), fc.nat(5), fc.nat(40)),
    packetCount: fc.constantFrom(1, 1, 1, 2, 5, 60),
  }),
  createStep(1, 'rebootController'),
  createStep(3, 'setControllerMode', {
    mode: fc.oneof(
      fc.constant('acknowledge'),
      fc.constantFrom('refuse', 'neverAcknowledge', 'drop'),
    ),
  }),
  createStep(3, 'changeVehicleState', { changes: vehicleChanges }),
  createStep(1, 'moveMastFromCab', { action: mastAction }),
  createStep(2, 'setDisplayFromCab', { content: fc.option(content) }),
  createStep(1, 'moveMastFromSecondPhone', { action: mastAction }),
  createStep(1, 'setDisplayFromSecondPhone', { content }),
);

/** A sequence starts signed in and connected to the vehicle at `vehicleIndex`. */
export const sequenceArbitrary = fc.record({
  mtu: fc.constantFrom(185, 23, 247, 517),
  vehicleIndex,
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});
