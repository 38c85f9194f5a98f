export const RAISE = { type: 'mast', payload: { action: 'raise' } };
export const LOWER = { type: 'mast', payload: { action: 'lower' } };
export const STOP = { type: 'mast', payload: { action: 'stop' } };
export const BLANK = { type: 'display', payload: { action: 'blank' } };
export const AMBER_ON = { type: 'signal', payload: { amber: true } };
export const ARROW_LEFT = { type: 'signal', payload: { arrow: 'left' } };
export const SET_PLATE = {
  type: 'plate',
  payload: { linkedPlate: 'AB-12-CD' },
};
