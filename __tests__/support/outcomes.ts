export const OK = { result: 'ok' };
export const TIMEOUT = { result: 'timeout' };

export function createRefusal(reasonCode) {
  return { result: 'refused', reasonCode };
}
