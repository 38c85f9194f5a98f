import { type ReactElement, useEffect, useState } from 'react';
import type { BluetoothUnavailableReason } from '../../src/shared/types/bleTransport';
import { formatSize } from '../../src/shared/types/displaySize';
import type { ConnectionStore } from '../../src/store/connectionStore';
import { observeStore } from '../../src/store/observeStore';
import type { BackendMode } from '../backend/fakeBackend';
import type { FakeServices } from '../createFakeServices';
import testAccounts from '../testAccounts.json';
import { ControllerPanel } from './ControllerPanel';
import { OptionSwitch } from './OptionSwitch';

const BLUETOOTH_OPTIONS: Record<string, BluetoothUnavailableReason | null> = {
  'permission granted': null,
  'permission denied': 'permissionDenied',
  'switched off': 'poweredOff',
  'location off': 'locationOff',
  unsupported: 'unsupported',
};

const BACKEND_OPTIONS: Record<string, BackendMode> = {
  accept: 'accept',
  refuse: 'refuse',
  'stay silent': 'silent',
  'no coverage': 'offline',
  'server error': 'serverError',
  'captive portal': 'captivePortal',
};

interface PreviewPanelProps {
  services: FakeServices;
  connection: ConnectionStore;
  hasRealBackend: boolean;
}

export function PreviewPanel({
  services,
  connection,
  hasRealBackend,
}: PreviewPanelProps): ReactElement {
  const { backend, bleTransport, controllers, device } = services;
  const [deviceId, setDeviceId] = useState<string>();
  const controller =
    controllers.find(candidate => candidate.deviceId === deviceId) ??
    controllers[0];

  // The panel follows the vehicle that the app connects to.
  useEffect(() => {
    const subscription = observeStore(
      connection,
      state => state.lastUsedController?.id,
    ).subscribe(setDeviceId);
    return () => subscription.unsubscribe();
  }, [connection]);

  /** On a phone, changing this setting takes the user out of the app and back. */
  function setBluetoothState(reason: BluetoothUnavailableReason | null): void {
    device.isForeground$.next(false);
    bleTransport.setUnavailableReason(reason);
    device.isForeground$.next(true);
  }

  function setBackendMode(mode: BackendMode): void {
    backend.setMode(mode);
    device.isOnline$.next(mode !== 'offline');
  }

  return (
    <>
      <label>
        Fake vehicle
        <select
          value={controller.deviceId}
          onChange={event => setDeviceId(event.target.value)}
        >
          {controllers.map(option => (
            <option key={option.deviceId} value={option.deviceId}>
              {option.name} ({formatSize(option.displaySize)})
            </option>
          ))}
        </select>
      </label>
      <ControllerPanel key={controller.deviceId} controller={controller} />
      <OptionSwitch
        label="Bluetooth"
        valuesByLabel={BLUETOOTH_OPTIONS}
        onChange={setBluetoothState}
      />
      {hasRealBackend ? (
        <p>
          Backend <span>real, on PostgreSQL</span>
        </p>
      ) : (
        <OptionSwitch
          label="Backend mode"
          valuesByLabel={BACKEND_OPTIONS}
          onChange={setBackendMode}
        />
      )}
      <h2>Test logins</h2>
      {testAccounts.map(({ email, password }) => (
        <p key={email}>
          <code>{email}</code>
          <code>{password}</code>
        </p>
      ))}
    </>
  );
}
