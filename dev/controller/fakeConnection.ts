import { Observable, Subject, timer } from 'rxjs';
import {
  type BleConnection,
  BleTransportError,
} from '../../src/shared/types/bleTransport';
import type { FakeController } from './fakeController';
import type { FakePacket, FaultInjector, PacketFault } from './packetFaults';

type Characteristic = FakePacket['characteristic'];

interface FakeConnectionOptions {
  maxWriteLength: number;
  injectFault: FaultInjector;
  disconnect$: Observable<void>;
}

/** Packets travel in microtasks, so a link without faults needs no timer. */
export function createFakeConnection(
  controller: FakeController,
  { maxWriteLength, injectFault, disconnect$ }: FakeConnectionOptions,
): Observable<BleConnection> {
  return new Observable(subscriber => {
    const notifications$ = new Subject<Uint8Array>();
    const session = controller.openSession({
      maxPacketLength: maxWriteLength,
      notifyPacket: packet => transmitPacket('response', packet),
      disconnect: dropLink,
    });
    let isEstablished = false;

    function dropLink(): void {
      subscriber.error(
        new BleTransportError(isEstablished ? 'linkLost' : 'connectFailed'),
      );
    }

    function scheduleTask(task: () => void, delayMs = 0): void {
      if (delayMs > 0) {
        subscriber.add(timer(delayMs).subscribe(task));
        return;
      }
      Promise.resolve().then(() => {
        if (!subscriber.closed) {
          task();
        }
      });
    }

    function deliverPacket(
      characteristic: Characteristic,
      bytes: Uint8Array,
      delayMs?: number,
    ): void {
      scheduleTask(
        () =>
          characteristic === 'response'
            ? notifications$.next(bytes)
            : session.receivePacket(characteristic, bytes),
        delayMs,
      );
    }

    function transmitPacket(
      characteristic: Characteristic,
      packet: Uint8Array,
    ): PacketFault | null {
      const bytes = packet.slice(0, maxWriteLength);
      const fault = injectFault({
        deviceId: controller.deviceId,
        characteristic,
        bytes,
      });
      switch (fault?.type) {
        case undefined:
          deliverPacket(characteristic, bytes);
          break;
        case 'delay':
          deliverPacket(characteristic, bytes, fault.delayMs);
          break;
        case 'duplicate':
          deliverPacket(characteristic, bytes);
          deliverPacket(characteristic, bytes, fault.delayMs);
          break;
        case 'truncate':
          deliverPacket(characteristic, bytes.subarray(0, fault.length));
          break;
        case 'disconnect':
          scheduleTask(dropLink);
          break;
        case 'drop':
        case 'stall':
          break;
      }
      return fault;
    }

    /** Resolves after `durationMs`, or earlier when the connection closes. */
    function waitForStall(durationMs: number): Promise<void> {
      return new Promise(resolve => {
        const subscription = timer(durationMs).subscribe();
        subscription.add(resolve);
        subscriber.add(subscription);
      });
    }

    const connection: BleConnection = {
      maxWriteLength,
      notifications$,
      async write(characteristic, packet) {
        if (subscriber.closed) {
          throw new BleTransportError('linkLost');
        }
        const fault = transmitPacket(characteristic, packet);
        if (fault?.type === 'stall') {
          await waitForStall(fault.durationMs);
          throw new BleTransportError('writeFailed');
        }
      },
    };

    subscriber.add(disconnect$.subscribe(dropLink));
    scheduleTask(() => {
      isEstablished = true;
      subscriber.next(connection);
    });
    return session.close;
  });
}
