import { useAppStore } from '../../../store/useAppStore';

/** Returns the move that a running preset has yet to send, or else the latest unanswered mast command. */
export function usePendingMastAction(): 'raise' | 'lower' | 'stop' | null {
  const sentAction = useAppStore(
    'command',
    state =>
      state.pendingCommands.filter(command => command.type === 'mast').at(-1)
        ?.payload.action,
  );
  const plannedAction = useAppStore('presetRun', ({ run }) => {
    const mastStep = run?.steps.find(step => step.control === 'mast');
    return mastStep?.outcome.result === 'waiting' ? mastStep.action : undefined;
  });
  return plannedAction ?? sentAction ?? null;
}
