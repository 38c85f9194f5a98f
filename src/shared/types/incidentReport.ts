import {
  controllerIdSchema,
  incidentStatusRequestSchema,
} from '@wegbaken/contracts/api';
import { z } from 'zod';

/** A change of incident status that the backend has not confirmed yet. */
export const incidentReportSchema = incidentStatusRequestSchema
  .omit({ sentAt: true })
  .extend({
    controllerId: controllerIdSchema,
    /** The order in the user's queue. `changedAt` would not do, because a clock can be set back. */
    sequenceNumber: z.int(),
  });
export type IncidentReport = z.infer<typeof incidentReportSchema>;
