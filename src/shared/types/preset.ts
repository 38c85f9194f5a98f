import {
  type IncidentStatus,
  incidentStatusSchema,
} from '@wegbaken/contracts/api';
import { z } from 'zod';
import type { DisplayContent } from './animation';
import type { CommandOutcome } from './command';
import { type Arrow, arrowSchema, type MastMove } from './status';

const presetContentSchema = z.object({
  id: z.string(),
  /** The name when it was chosen, for the message about a deleted animation. */
  name: z.string(),
  isSystem: z.boolean(),
});
export type PresetContent = z.infer<typeof presetContentSchema>;

/** A null setting leaves that control as it is. */
export const presetSchema = z.object({
  id: z.string(),
  name: z.string(),
  amber: z.enum(['on', 'off']).nullable(),
  display: z.union([z.literal('blank'), presetContentSchema]).nullable(),
  arrow: arrowSchema.nullable(),
  mast: z.enum(['raise', 'lower']).nullable(),
  incidentStatus: incidentStatusSchema.nullable(),
});
export type Preset = z.infer<typeof presetSchema>;

export type StepContent = DisplayContent | 'blank' | 'unavailable';

export type PresetStep =
  | { control: 'amber'; amber: 'on' | 'off' }
  | { control: 'display'; content: StepContent }
  | { control: 'arrow'; arrow: Arrow }
  | { control: 'mast'; action: MastMove }
  /** A retry reuses `changeId`, so that the backend records the report once. */
  | { control: 'incident'; incidentStatus: IncidentStatus; changeId: string };

export type PresetControl = PresetStep['control'];

export type StepOutcome =
  | CommandOutcome
  | { result: 'waiting' | 'running' }
  /** The user operated this control manually. */
  | { result: 'overridden' }
  | {
      result: 'notRun';
      cause: 'contentUnavailable' | 'displayFailed' | 'expired' | 'linkLost';
    };

export type RunStep = PresetStep & { outcome: StepOutcome };

export interface PresetRun {
  presetName: string;
  steps: RunStep[];
}

/** True for a step that would direct traffic to the display, whatever the display shows. */
export function requiresDisplay(step: PresetStep): boolean {
  return (
    (step.control === 'arrow' && step.arrow !== 'none') ||
    (step.control === 'mast' && step.action === 'raise')
  );
}

export function isStepActive({ outcome }: RunStep): boolean {
  return outcome.result === 'waiting' || outcome.result === 'running';
}

export function isStepFailed({ outcome }: RunStep): boolean {
  return (
    outcome.result === 'refused' ||
    outcome.result === 'timeout' ||
    outcome.result === 'notRun'
  );
}
