import {
  BleError,
  BleErrorCode as NativeErrorCode,
} from 'react-native-ble-plx';
import {
  type BleErrorCode,
  BleTransportError,
} from '../../shared/types/bleTransport';

const CODE_BY_NATIVE_CODE: Partial<Record<NativeErrorCode, BleErrorCode>> = {
  [NativeErrorCode.BluetoothUnsupported]: 'unsupported',
  [NativeErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [NativeErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [NativeErrorCode.LocationServicesDisabled]: 'locationOff',
  [NativeErrorCode.ServiceNotFound]: 'serviceNotFound',
};

export function toTransportError(
  error: unknown,
  defaultCode: BleErrorCode,
): BleTransportError {
  if (error instanceof BleTransportError) {
    return error;
  }
  const code =
    error instanceof BleError
      ? CODE_BY_NATIVE_CODE[error.errorCode]
      : undefined;
  return new BleTransportError(code ?? defaultCode);
}
