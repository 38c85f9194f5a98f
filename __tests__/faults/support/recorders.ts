import { distinctUntilChanged, map, skip } from 'rxjs';

/** Returns `controller` with its sessions traced, which tells this phone's commands from others. */
export function recordController(controller, { trace, links }) {
  controller.reportedStatus$.subscribe(status =>
    trace.addEvent('statusReported', { status }),
  );
  controller.state$
    .pipe(
      map(state => state.content),
      distinctUntilChanged(),
      skip(1),
    )
    .subscribe(content =>
      trace.addEvent('displayChanged', {
        controllerId: controller.serialNumber,
        content,
      }),
    );

  function openSession(peripheralLink) {
    const session = controller.openSession(peripheralLink);
    const link = { id: links.length, isOpen: true };
    links.push(link);
    return {
      receivePacket(characteristic, packet) {
        const { executedCommands } = controller;
        const previousCount = executedCommands.length;
        session.receivePacket(characteristic, packet);
        for (const command of executedCommands.slice(previousCount)) {
          trace.addEvent('commandExecuted', { linkId: link.id, command });
        }
      },
      close() {
        link.isOpen = false;
        session.close();
      },
    };
  }

  return { ...controller, openSession };
}

export function getOpenLinkId({ links }) {
  return links.findLast(link => link.isOpen)?.id ?? null;
}

/** Records what the screens would render. `controllerId` is the vehicle that Control shows, if any. */
export function recordShownState({ stores, controller, trace }) {
  const { connectionState } = stores.connection.getState();
  const { snapshot, isLive } = stores.status.getState();
  const { framesByContentHash } = stores.display.getState();
  const hasVehicle = ['connected', 'lost'].includes(connectionState);
  trace.addEvent('stateShown', {
    connectionState,
    controllerId: hasVehicle ? controller.serialNumber : null,
    snapshot,
    isLive,
    previewFrames: framesByContentHash.get(snapshot?.contentHash) ?? null,
  });
}

function recordCommandLog(system) {
  const { stores, trace } = system;
  const fieldsByEntryId = new Map();

  function recordEntry({ id, type, payload, result, message }) {
    if (result === 'pending') {
      fieldsByEntryId.set(id, {
        linkId: getOpenLinkId(system),
        command: { type, payload },
        entryId: id,
      });
      trace.addEvent('commandStarted', fieldsByEntryId.get(id));
    } else {
      trace.addEvent('commandEnded', {
        ...fieldsByEntryId.get(id),
        result,
        reasonCode: message,
      });
    }
  }

  stores.commandLog.subscribe(({ entries }, previousState) =>
    entries
      .filter(entry => entry.recipient === 'controller')
      .filter(entry => !previousState.entries.includes(entry))
      .forEach(recordEntry),
  );
}

export function recordStores(system) {
  const { connection, display, status } = system.stores;
  for (const store of [connection, display, status]) {
    store.subscribe(() => recordShownState(system));
  }
  display.subscribe((state, previousState) => {
    if (state.uploadProgress > previousState.uploadProgress) {
      system.trace.addEvent('uploadProgressed');
    }
  });
  recordCommandLog(system);
}
