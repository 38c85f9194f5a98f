import { map, Observable, switchMap } from 'rxjs';
import type { BleConnection, BleTransport } from '../../types/bleTransport';
import type { ControllerClient } from '../../types/controllerClient';
import type { ControllerCredentials } from '../../types/session';
import { createCommandSender } from './commandSender';
import { createDownloader } from './downloader';
import { type HandshakeResult, performHandshake } from './handshake';
import { createPacketQueue, type PacketQueue } from './packetQueue';
import { createRequestChannel, type RequestChannel } from './requestChannel';

function createClient(
  channel: RequestChannel,
  queue: PacketQueue,
  handshake: HandshakeResult,
): ControllerClient {
  const { info } = handshake;
  const { waitUntilIdle, ...commandMethods } = createCommandSender(
    channel,
    queue,
    handshake,
  );
  return {
    info,
    status$: channel.status$.pipe(
      map(status => ({ ...status, controllerId: info.serialNumber })),
    ),
    ...commandMethods,
    ...createDownloader(channel, handshake, waitUntilIdle),
  };
}

function openClient(
  connection: BleConnection,
  credentials: ControllerCredentials,
): Observable<ControllerClient> {
  return new Observable(subscriber => {
    const queue = createPacketQueue(connection);
    const channel = createRequestChannel(queue);
    subscriber.add(channel.close);
    subscriber.add(
      connection.notifications$.subscribe({
        next: channel.receivePacket,
        error: error => subscriber.error(error),
      }),
    );
    performHandshake(channel, connection.maxWriteLength, credentials).then(
      handshake => subscriber.next(createClient(channel, queue, handshake)),
      error => subscriber.error(error),
    );
  });
}

/**
 * Emits one authorized client that already has a status, and stays open; unsubscribing disconnects.
 * Fails once, with `BleTransportError` or `HandshakeError`.
 */
export function connectController(
  transport: Pick<BleTransport, 'connect'>,
  deviceId: string,
  credentials: ControllerCredentials,
): Observable<ControllerClient> {
  return transport
    .connect(deviceId)
    .pipe(switchMap(connection => openClient(connection, credentials)));
}
