import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleManager } from 'react-native-ble-plx';
import { createBleTransport } from '../../../src/platform/ble/createBleTransport';

export const DEVICE_ID = 'C4:7F:51:02:9A:3E';
export const SERVICE_UUID = '44130001-ee7a-420f-b7f7-26c8ddcd7921';
export const REQUEST_UUID = '44130002-ee7a-420f-b7f7-26c8ddcd7921';
export const UPLOAD_UUID = '44130003-ee7a-420f-b7f7-26c8ddcd7921';
export const RESPONSE_UUID = '44130004-ee7a-420f-b7f7-26c8ddcd7921';

export function createNativeError(errorCode) {
  return new BleError(
    { errorCode, deviceID: DEVICE_ID },
    { [errorCode]: 'Device {deviceID} failed' },
  );
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function callListeners(listeners, ...values) {
  [...listeners].forEach(listener => listener(...values));
}

function createFakeBleManager(initialState) {
  let state = initialState;
  const stateListeners = new Set();
  const disconnectListeners = new Set();
  const monitorListeners = new Set();
  // As in the library, a stop removes only the listener of the latest start.
  const scanListeners = [];

  return {
    disconnectListeners,
    monitorListeners,
    scanListeners,
    emitState(nextState) {
      state = nextState;
      callListeners(stateListeners, state);
    },
    emitScanResult: device => callListeners(scanListeners, null, device),
    emitScanError: errorCode =>
      callListeners(scanListeners, createNativeError(errorCode), null),
    emitDisconnect: () => callListeners(disconnectListeners, null),
    emitNotification: value => callListeners(monitorListeners, null, { value }),
    emitMonitorError: errorCode =>
      callListeners(monitorListeners, createNativeError(errorCode), null),

    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) {
        Promise.resolve().then(() => listener(state));
      }
      return addListener(stateListeners, listener);
    },
    onDeviceDisconnected: (_deviceId, listener) =>
      addListener(disconnectListeners, listener),
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => {
      scanListeners.push(listener);
    }),
    stopDeviceScan: jest.fn(async () => {
      scanListeners.pop();
    }),
    connectToDevice: jest.fn(async () => ({ mtu: 23 })),
    cancelDeviceConnection: jest.fn(async () =>
      callListeners(disconnectListeners, null),
    ),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
    characteristicsForDevice: jest.fn(async () => [
      { uuid: REQUEST_UUID },
      { uuid: UPLOAD_UUID },
      { uuid: RESPONSE_UUID },
    ]),
    requestConnectionPriorityForDevice: jest.fn(async () => {}),
    requestMTUForDevice: jest.fn(async () => ({ mtu: 185 })),
    monitorCharacteristicForDevice: jest.fn(
      (_deviceId, _serviceUuid, _characteristicUuid, listener) => {
        monitorListeners.add(listener);
        return {
          remove() {
            monitorListeners.delete(listener);
            listener(createNativeError(2), null);
          },
        };
      },
    ),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => {}),
    cancelTransaction: jest.fn(async () => {}),
  };
}

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

export function setUpTransport({ state = 'PoweredOn', apiLevel = 34 } = {}) {
  const manager = createFakeBleManager(state);
  BleManager.mockReset().mockImplementation(() => manager);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockResolvedValue({});
  return { BleManager, manager, transport: createBleTransport() };
}
