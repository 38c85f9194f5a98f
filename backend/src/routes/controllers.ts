import {
  changeResponseSchema,
  controllerIdSchema,
  controllerRecordSchema,
  incidentStatusRequestSchema,
  plateRequestSchema,
} from '@wegbaken/contracts/api';
import { z } from 'zod';
import {
  assertSessionUser,
  requireAdmin,
  requireSession,
} from '../http/authentication';
import { describeRefusals, SESSION_SECURITY } from '../http/openApi';
import { getController } from '../services/controllers';
import { recordIncidentReport } from '../services/incidentReports';
import { recordPlateChange } from '../services/plates';
import type { RoutePlugin } from './routePlugin';

const COMMON_SCHEMA = {
  tags: ['Controllers'],
  security: SESSION_SECURITY,
  params: z.object({
    controllerId: controllerIdSchema.describe(
      "The controller's serial number.",
    ),
  }),
};

const CHANGE_REASON_CODES = [
  'INVALID_REQUEST',
  'PAYLOAD_TOO_LARGE',
  'UNAUTHENTICATED',
  'USER_MISMATCH',
  'CHANGE_ID_CONFLICT',
] as const;

const recordedChangeSchema = changeResponseSchema.describe(
  'The change is recorded, by this request or by an earlier one with the same changeId. The other fields are the current record of the controller.',
);

export const controllerRoutes: RoutePlugin = async (app, { database }) => {
  app.addHook('onRequest', requireSession(database));

  app.get(
    '/controllers/:controllerId',
    {
      schema: {
        ...COMMON_SCHEMA,
        operationId: 'getController',
        summary: "Read a controller's plate and incident status",
        response: {
          200: controllerRecordSchema.describe('The controller as recorded.'),
          ...describeRefusals(
            'INVALID_REQUEST',
            'UNAUTHENTICATED',
            'NOT_FOUND',
          ),
        },
      },
    },
    ({ params }) => getController(database, params.controllerId),
  );

  app.put(
    '/controllers/:controllerId/incident-status',
    {
      schema: {
        ...COMMON_SCHEMA,
        operationId: 'putIncidentStatus',
        summary: 'Report an incident status',
        description:
          "`changedAt` and `sentAt` come from the phone's clock; only their difference is used. Set `sentAt` again on every retry.",
        body: incidentStatusRequestSchema,
        response: {
          200: recordedChangeSchema,
          ...describeRefusals(...CHANGE_REASON_CODES),
        },
      },
    },
    async ({ params, body, session }) => {
      assertSessionUser(session, body.userId);
      return recordIncidentReport(database, params.controllerId, body);
    },
  );

  app.put(
    '/controllers/:controllerId/plate',
    {
      onRequest: requireAdmin,
      schema: {
        ...COMMON_SCHEMA,
        operationId: 'putPlate',
        summary: 'Link a plate (admins only)',
        description:
          'Unlinks the plate from any other controller, ignoring hyphens, and records both changes.',
        body: plateRequestSchema,
        response: {
          200: recordedChangeSchema,
          ...describeRefusals(...CHANGE_REASON_CODES, 'ADMIN_REQUIRED'),
        },
      },
    },
    async ({ params, body, session }) => {
      assertSessionUser(session, body.userId);
      return recordPlateChange(database, params.controllerId, body);
    },
  );
};
