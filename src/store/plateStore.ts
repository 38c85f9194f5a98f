import { v7 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toCommandOutcome } from '../shared/types/backendClient';
import type { CommandLogEntry, CommandOutcome } from '../shared/types/command';
import type { SimpleCommand } from '../shared/types/controllerClient';
import type { Services } from '../shared/types/services';
import type { CommandLogStore } from './commandLogStore';
import { type CommandStore, LINK_LOST_OUTCOME } from './commandStore';
import type { ConnectionStore } from './connectionStore';
import type { ControllerRecordStore } from './controllerRecordStore';
import type { SessionStore } from './sessionStore';

/** The outcome at the last recipient that the change reached. */
export type PlateOutcome = CommandOutcome & Pick<CommandLogEntry, 'recipient'>;

export interface PlateState {
  /** Records `linkedPlate` at the backend, then sends it to the connected controller. */
  changePlate(linkedPlate: string): Promise<PlateOutcome>;
}

export type PlateStore = StoreApi<PlateState>;

interface Dependencies {
  session: SessionStore;
  connection: ConnectionStore;
  command: CommandStore;
  commandLog: CommandLogStore;
  controllerRecord: ControllerRecordStore;
}

export function createPlateStore(
  { backendClient }: Pick<Services, 'backendClient'>,
  { session, connection, command, commandLog, controllerRecord }: Dependencies,
): PlateStore {
  return createStore<PlateState>(() => ({
    async changePlate(linkedPlate) {
      const userSession = session.getState().session;
      const { client, lastUsedController: controller } = connection.getState();
      if (userSession === null || client === null || controller === null) {
        return { ...LINK_LOST_OUTCOME, recipient: 'controller' };
      }
      const { idToken, userId } = userSession;
      const changeId = createUuid();
      const plateCommand: SimpleCommand = {
        type: 'plate',
        payload: { linkedPlate },
      };

      commandLog.getState().addEntry({
        id: changeId,
        recipient: 'backend',
        controller,
        command: plateCommand,
      });
      const backendOutcome = await backendClient.putPlate(
        idToken,
        controller.serialNumber,
        { changeId, userId, linkedPlate },
      );
      commandLog
        .getState()
        .recordOutcome(changeId, toCommandOutcome(backendOutcome));
      if (backendOutcome.result === 'unauthenticated') {
        session.getState().expireToken(idToken);
      }
      if (backendOutcome.result !== 'ok') {
        return { ...toCommandOutcome(backendOutcome), recipient: 'backend' };
      }
      controllerRecord.getState().setRecord(backendOutcome.body);

      // The user can have switched to another vehicle while the backend was answering.
      const isSameConnection = connection.getState().client === client;
      const outcome = isSameConnection
        ? await command.getState().sendCommand(plateCommand)
        : LINK_LOST_OUTCOME;
      return { ...outcome, recipient: 'controller' };
    },
  }));
}
