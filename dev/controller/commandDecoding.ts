import type { RequestBody, SetSignals } from '@wegbaken/contracts/controller';
import { plateSchema } from '@wegbaken/contracts/plate';
import {
  decodeEnum,
  WIRE_ARROWS,
  WIRE_INCIDENT_STATUSES,
  WIRE_MAST_ACTIONS,
} from '../../src/shared/services/controller/wireEnums';
import type { SimpleCommand } from '../../src/shared/types/controllerClient';
import type { Signals } from '../../src/shared/types/status';

function decodeSignals({ amber, arrow }: SetSignals): SimpleCommand | null {
  const payload: Partial<Signals> = amber === undefined ? {} : { amber };
  if (arrow === undefined) {
    return { type: 'signal', payload };
  }
  const arrowName = decodeEnum(WIRE_ARROWS, arrow);
  return arrowName
    ? { type: 'signal', payload: { ...payload, arrow: arrowName } }
    : null;
}

/** Returns null when `body` is not a command or has an invalid value. */
export function decodeCommand(body: RequestBody): SimpleCommand | null {
  switch (body.$case) {
    case 'moveMast': {
      const action = decodeEnum(WIRE_MAST_ACTIONS, body.value);
      return action ? { type: 'mast', payload: { action } } : null;
    }
    case 'blankDisplay':
      return { type: 'display', payload: { action: 'blank' } };
    case 'setSignals':
      return decodeSignals(body.value);
    case 'setIncidentStatus': {
      const incidentStatus = decodeEnum(WIRE_INCIDENT_STATUSES, body.value);
      return incidentStatus
        ? { type: 'incident', payload: { incidentStatus } }
        : null;
    }
    case 'setPlate':
      return plateSchema.safeParse(body.value).data === body.value
        ? { type: 'plate', payload: { linkedPlate: body.value } }
        : null;
    default:
      return null;
  }
}
