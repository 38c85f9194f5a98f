import { MastAction } from '@wegbaken/contracts/controller';

export const OTHER_PRIVATE_KEY = new Uint8Array(32).fill(9);
export const RAISE_BODY = { $case: 'moveMast', value: MastAction.RAISE };
export const AMBER_BODY = { $case: 'setSignals', value: { amber: true } };
export const PLATE_BODY = { $case: 'setPlate', value: 'AB-12-CD' };
export const STATUS_BODY = { $case: 'getStatus', value: {} };
