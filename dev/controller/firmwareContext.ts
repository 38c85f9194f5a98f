import type { HandshakeResponse, Status } from '@wegbaken/contracts/controller';
import type { WriteCharacteristic } from '../../src/shared/types/bleTransport';
import type { DisplaySize } from '../../src/shared/types/displaySize';
import type { ContentStorage } from './contentStorage';
import type { FakeVehicle } from './fakeVehicle';
import type { GrantVerifier } from './grantVerifier';

/**
 * In `refuse` and `neverAcknowledge` no command runs, but the handshake and reads work.
 * In `drop` the controller is out of range.
 */
export type FakeControllerMode =
  'acknowledge' | 'refuse' | 'neverAcknowledge' | 'drop';

/** The handshake fields that never change. */
export type FirmwareProperties = Omit<
  HandshakeResponse,
  'linkedPlate' | 'catalogueVersion' | 'nonce' | 'lastSignedRequestId'
>;

/** What all connections of one controller share. */
export interface FirmwareContext {
  properties: FirmwareProperties;
  displaySize: DisplaySize;
  vehicle: FakeVehicle;
  storage: ContentStorage;
  verifier: GrantVerifier;
  createNonce(): Uint8Array;
  getMode(): FakeControllerMode;
  /** Returns the current status with the next sequence number. */
  takeStatus(contentRequestId: number | null): Status;
}

/** The radio's side of one connection, as the firmware sees it. */
export interface PeripheralLink {
  maxPacketLength: number;
  notifyPacket(packet: Uint8Array): void;
  /** Drops the connection. The radio then closes the session. */
  disconnect(): void;
}

/** The firmware's side of one connection. */
export interface ControllerSession {
  receivePacket(characteristic: WriteCharacteristic, packet: Uint8Array): void;
  close(): void;
}
