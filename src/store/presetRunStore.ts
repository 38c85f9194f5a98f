import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Command } from '../shared/types/command';
import {
  isStepFailed,
  type PresetControl,
  type PresetRun,
  type PresetStep,
  requiresDisplay,
  type RunStep,
  type StepOutcome,
} from '../shared/types/preset';
import type { CommandStore } from './commandStore';
import type { ConnectionStore } from './connectionStore';
import type { DisplayStore } from './displayStore';
import type { IncidentStore } from './incidentStore';
import { observeStore } from './observeStore';
import type { ReportQueueStore } from './reportQueueStore';
import type { StatusStore } from './statusStore';

/** Longer than the slowest upload. A step exceeds it when the system suspends the app. */
const MAX_STEP_DURATION_MS = 60_000;

export interface PresetRunState {
  /** The running or most recent preset on this vehicle. */
  run: PresetRun | null;
  /** Replaces the current run, whose remaining steps are dropped. */
  startRun(presetName: string, steps: PresetStep[]): void;
  retryFailedSteps(): void;
  dismissRun(): void;
}

export type PresetRunStore = StoreApi<PresetRunState>;

interface Dependencies {
  connection: ConnectionStore;
  status: StatusStore;
  command: CommandStore;
  display: DisplayStore;
  incident: IncidentStore;
  reportQueue: ReportQueueStore;
}

function affectsControl(command: Command, control: PresetControl): boolean {
  if (control === 'amber' || control === 'arrow') {
    return command.type === 'signal' && command.payload[control] !== undefined;
  }
  return command.type === control;
}

export function createPresetRunStore({
  connection,
  status,
  command,
  display,
  incident,
  reportQueue,
}: Dependencies): PresetRunStore {
  const { sendCommand, manualCommand$ } = command.getState();

  function getSteps(): RunStep[] {
    return store.getState().run?.steps ?? [];
  }

  function setOutcome(
    isAffected: (step: RunStep) => boolean,
    outcome: StepOutcome,
  ): void {
    const { run } = store.getState();
    if (run?.steps.some(isAffected)) {
      store.setState({
        run: {
          ...run,
          steps: run.steps.map(step =>
            isAffected(step) ? { ...step, outcome } : step,
          ),
        },
      });
    }
  }

  /** A confirmed image can have been replaced by the time of a retry. */
  function isImageMissing(step: RunStep): boolean {
    if (step.control !== 'display') {
      return false;
    }
    const expectedHash =
      typeof step.content === 'string'
        ? null
        : display.getState().prepareContent(step.content).contentHash;
    return (
      step.outcome.result !== 'ok' ||
      status.getState().snapshot?.contentHash !== expectedHash
    );
  }

  async function executeStep(step: PresetStep): Promise<StepOutcome> {
    if (requiresDisplay(step) && getSteps().some(isImageMissing)) {
      return { result: 'notRun', cause: 'displayFailed' };
    }
    switch (step.control) {
      case 'amber':
        return sendCommand(
          { type: 'signal', payload: { amber: step.amber === 'on' } },
          'preset',
        );
      case 'display':
        if (step.content === 'unavailable') {
          return { result: 'notRun', cause: 'contentUnavailable' };
        }
        return step.content === 'blank'
          ? sendCommand(
              { type: 'display', payload: { action: 'blank' } },
              'preset',
            )
          : display.getState().sendContent(step.content, 'preset');
      case 'arrow':
        return sendCommand(
          { type: 'signal', payload: { arrow: step.arrow } },
          'preset',
        );
      case 'mast':
        return sendCommand(
          { type: 'mast', payload: { action: step.action } },
          'preset',
        );
      case 'incident':
        return incident
          .getState()
          .saveIncidentStatus(step.incidentStatus, 'preset', step.changeId);
    }
  }

  /** Does nothing while a step is running. An overridden or replaced step no longer counts as running. */
  async function runNextStep(): Promise<void> {
    const nextStep = getSteps().find(
      ({ outcome }) => outcome.result === 'waiting',
    );
    if (
      nextStep === undefined ||
      getSteps().some(({ outcome }) => outcome.result === 'running')
    ) {
      return;
    }
    // This object's identity ties the result below to this attempt at the step.
    const runningOutcome: StepOutcome = { result: 'running' };
    setOutcome(step => step === nextStep, runningOutcome);
    const startTimeMs = Date.now();
    const finalOutcome = await executeStep(nextStep);
    if (Date.now() - startTimeMs > MAX_STEP_DURATION_MS) {
      setOutcome(({ outcome }) => outcome.result === 'waiting', {
        result: 'notRun',
        cause: 'expired',
      });
    }
    setOutcome(step => step.outcome === runningOutcome, finalOutcome);
    await runNextStep();
  }

  const store = createStore<PresetRunState>(set => ({
    run: null,

    startRun(presetName, steps) {
      set({
        run: {
          presetName,
          steps: steps.map(step => ({
            ...step,
            outcome: { result: 'waiting' },
          })),
        },
      });
      runNextStep();
    },

    retryFailedSteps() {
      setOutcome(isStepFailed, { result: 'waiting' });
      runNextStep();
    },

    dismissRun: () => set({ run: null }),
  }));

  manualCommand$.subscribe(manualCommand => {
    setOutcome(
      step =>
        step.outcome.result !== 'ok' &&
        affectsControl(manualCommand, step.control),
      { result: 'overridden' },
    );
  });

  observeStore(connection, state => state.client).subscribe(() => {
    setOutcome(({ outcome }) => outcome.result === 'waiting', {
      result: 'notRun',
      cause: 'linkLost',
    });
  });

  observeStore(
    connection,
    state => state.lastUsedController?.serialNumber,
  ).subscribe(store.getState().dismissRun);

  observeStore(reportQueue, state => state.lastRefusal).subscribe(refusal => {
    if (refusal !== null) {
      setOutcome(
        step =>
          step.control === 'incident' &&
          step.changeId === refusal.changeId &&
          step.outcome.result !== 'overridden',
        { result: 'refused', reasonCode: refusal.reasonCode },
      );
    }
  });

  return store;
}
