import {
  isMastUnsecured,
  listWarnings,
} from '../../../src/features/control/utils/warnings';

const SAFE_STATUS = {
  mastState: 'up',
  parkingBrake: true,
  isBatteryLow: false,
  batteryVolts: 12.6,
  displayOn: true,
  signals: { amber: true, arrow: 'left' },
};

it.each([
  ['up', false, true],
  ['lowering', false, true],
  ['fault', false, true],
  ['down', false, false],
  ['up', true, false],
  ['up', null, false],
])(
  'with mastState %s and parkingBrake %s, isMastUnsecured is %s',
  (mastState, parkingBrake, expectedIsUnsecured) => {
    expect(isMastUnsecured({ mastState, parkingBrake })).toBe(
      expectedIsUnsecured,
    );
  },
);

it.each([
  [{}, 'left', []],
  [{}, null, []],
  [{}, 'right', ['directionConflict']],
  [{ signals: { arrow: 'none' } }, 'right', []],
  [{ mastState: 'fault' }, null, ['mastFault']],
  [{ isBatteryLow: true, batteryVolts: 22.4 }, null, ['batteryLow']],
  [{ isBatteryLow: false, batteryVolts: 11.0 }, null, []],
  [{ mastState: 'down' }, null, ['contentWhileMastDown']],
  [{ mastState: 'down', displayOn: false }, null, []],
])(
  'with status %j and image direction %s, lists %j',
  (changes, contentDirection, expectedWarnings) => {
    expect(
      listWarnings({ ...SAFE_STATUS, ...changes }, contentDirection),
    ).toEqual(expectedWarnings);
  },
);
