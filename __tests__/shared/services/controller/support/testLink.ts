import {
  createReassembler,
  fragmentMessage,
  Request,
  RequestEnvelope,
  Response,
} from '@wegbaken/contracts/controller';
import { map, merge, Subject } from 'rxjs';
import { createDevCredentials } from '../../../../../dev/controller/devCredentials';
import { createFakeControllers } from '../../../../../dev/controller/fakeFleet';
import { createFakeTransport } from '../../../../../dev/controller/fakeTransport';
import { connectController } from '../../../../../src/shared/services/controller/connectController';
import { prepareUpload } from '../../../../../src/shared/services/controller/uploadPayload';

/** Connects the real client to a fake controller, and records what passes between them. */
export async function connectClient({
  controller = createFakeControllers()[0],
  credentials = createDevCredentials(),
  mtu = 185,
  injector = () => null,
} = {}) {
  const transport = createFakeTransport([controller], { mtu });
  const injectedPackets$ = new Subject();
  const link = {
    controller,
    transport,
    client: null,
    error: null,
    packets: [],
    statuses: [],
    setInjector(injectFault = () => null) {
      transport.setFaultInjector(packet => {
        link.packets.push(packet);
        return injectFault(packet);
      });
    },
    getPackets: characteristic =>
      link.packets
        .filter(packet => packet.characteristic === characteristic)
        .map(({ bytes }) => bytes),
    /** Returns the complete requests written after the handshake. */
    getRequests: () =>
      link
        .getPackets('request')
        .map(createReassembler().addPacket)
        .filter(message => message !== null)
        .map(message => Request.decode(RequestEnvelope.decode(message).request))
        .filter(({ requestId }) => requestId > 2),
    getRequestTypes: () => link.getRequests().map(({ body }) => body.$case),
    injectMessage: message =>
      fragmentMessage(message, 20).forEach(packet =>
        injectedPackets$.next(packet),
      ),
    injectResponse: response =>
      link.injectMessage(
        Response.encode({ requestId: 0, result: 0, ...response }).finish(),
      ),
    showContent: (content, onProgress = () => {}) =>
      link.client.showContent(prepareUpload(content), onProgress),
  };
  const connect = deviceId =>
    transport.connect(deviceId).pipe(
      map(connection => ({
        ...connection,
        notifications$: merge(connection.notifications$, injectedPackets$),
      })),
    );

  link.setInjector(injector);
  link.subscription = connectController(
    { connect },
    controller.deviceId,
    credentials,
  ).subscribe({
    next(client) {
      link.client = client;
      client.status$.subscribe(status => link.statuses.push(status));
    },
    error(error) {
      link.error = error;
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  return link;
}
