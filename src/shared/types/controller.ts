import { controllerIdSchema, timestampSchema } from '@wegbaken/contracts/api';
import { z } from 'zod';
import type { DisplaySize } from './displaySize';

export const controllerSchema = z.object({
  /** The BLE device id. It differs per iPhone, so it serves only to connect. */
  id: z.string(),
  /** The `controllerId` of snapshots, the command log and the backend. */
  serialNumber: controllerIdSchema,
  name: z.string(),
  linkedPlate: z.string(),
  displayWidth: z.int(),
  displayHeight: z.int(),
  firmware: z.string(),
  lastSeenAt: timestampSchema,
  lastUsed: z.boolean(),
});
export type Controller = z.infer<typeof controllerSchema>;

export type ConnectionState =
  'disconnected' | 'scanning' | 'connecting' | 'connected' | 'lost';

export function getDisplaySize({
  displayWidth,
  displayHeight,
}: Controller): DisplaySize {
  return { width: displayWidth, height: displayHeight };
}
