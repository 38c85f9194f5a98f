import {
  controllerIdSchema,
  incidentStatusSchema,
  timestampSchema,
} from '@wegbaken/contracts/api';
import { z } from 'zod';
import { signalsSchema } from './status';

const commandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('mast'),
    payload: z.object({ action: z.enum(['raise', 'lower', 'stop']) }),
  }),
  z.object({
    type: z.literal('display'),
    payload: z.discriminatedUnion('action', [
      z.object({ action: z.literal('blank') }),
      z.object({
        action: z.literal('show'),
        contentId: z.string(),
        contentName: z.string(),
      }),
    ]),
  }),
  z.object({ type: z.literal('signal'), payload: signalsSchema.partial() }),
  z.object({
    type: z.literal('incident'),
    payload: z.object({ incidentStatus: incidentStatusSchema }),
  }),
  z.object({
    type: z.literal('plate'),
    payload: z.object({ linkedPlate: z.string() }),
  }),
]);
export type Command = z.infer<typeof commandSchema>;

export type CommandOrigin = 'manual' | 'preset';

/** After `timeout` the command may or may not have run. */
export type CommandOutcome =
  | { result: 'ok' }
  | { result: 'refused'; reasonCode: string }
  | { result: 'timeout' };

export const commandLogEntrySchema = z
  .object({
    id: z.uuid(),
    controllerId: controllerIdSchema,
    controllerName: z.string(),
    /** Incident status and plate go to both recipients, each with its own entry. */
    recipient: z.enum(['controller', 'backend']),
    sentAt: timestampSchema,
    result: z.enum(['pending', 'ok', 'refused', 'timeout']),
    /** The reason code of a refusal. */
    message: z.string().nullable(),
  })
  .and(commandSchema);
export type CommandLogEntry = z.infer<typeof commandLogEntrySchema>;
