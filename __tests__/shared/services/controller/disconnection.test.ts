import { lastValueFrom } from 'rxjs';
import { AMBER_ON, ARROW_LEFT, STOP } from '../../../support/commands';
import { createRefusal, TIMEOUT } from '../../../support/outcomes';
import { createInjector, stallFirstWrite } from '../../../support/packetFaults';
import { NOISE_CONTENT } from './support/fixtures';
import { connectClient } from './support/testLink';

describe('closing', () => {
  it('fails as linkLost when the link drops', async () => {
    const link = await connectClient();

    link.transport.disconnectAll();

    expect(link.error).toMatchObject({
      name: 'BleTransportError',
      code: 'linkLost',
    });
  });

  it('completes status$', async () => {
    const { client, subscription } = await connectClient();

    subscription.unsubscribe();

    expect(await lastValueFrom(client.status$)).toMatchObject({
      sequenceNumber: 1,
    });
  });

  it('ends a written command as timeout and a queued one as LINK_LOST', async () => {
    const { client, transport, setInjector } = await connectClient();
    setInjector(stallFirstWrite(1000));
    const outcomes = Promise.all([
      client.sendCommand(AMBER_ON),
      client.sendCommand(ARROW_LEFT),
    ]);

    transport.disconnectAll();

    expect(await outcomes).toEqual([TIMEOUT, createRefusal('LINK_LOST')]);
  });

  it('ends a partly written command as LINK_LOST', async () => {
    const { client, setInjector } = await connectClient({ mtu: 23 });
    setInjector(createInjector('request', { type: 'disconnect' }));

    expect(await client.sendCommand(AMBER_ON)).toEqual(
      createRefusal('LINK_LOST'),
    );
  });

  it('refuses a command on a closed client', async () => {
    const { client, subscription } = await connectClient();
    subscription.unsubscribe();

    expect(await client.sendCommand(STOP)).toEqual(createRefusal('LINK_LOST'));
  });

  it('clears every timer', async () => {
    const link = await connectClient();
    link.setInjector(
      createInjector('response', { type: 'delay', delayMs: 2000 }),
    );
    link.showContent(NOISE_CONTENT);
    link.client.sendCommand(STOP);
    link.client.readCatalogue();
    await jest.advanceTimersByTimeAsync(100);

    link.subscription.unsubscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('runs no timer while idle', async () => {
    await connectClient();

    expect(jest.getTimerCount()).toBe(0);
  });
});
