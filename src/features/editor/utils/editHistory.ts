const MAX_UNDO_STEP_COUNT = 200;

/** Both sides are kept, so that undo and redo each return to the frame that the edit changed. */
interface EditStep<Value> {
  before: Value;
  after: Value;
}

export interface EditHistory<Value> {
  current: Value;
  /** In both stacks, the next step to take is last. */
  undoStack: readonly EditStep<Value>[];
  redoStack: readonly EditStep<Value>[];
}

export function createHistory<Value>(current: Value): EditHistory<Value> {
  return { current, undoStack: [], redoStack: [] };
}

/** An edit that returns the current value adds no step. */
export function recordEdit<Value>(
  history: EditHistory<Value>,
  value: Value,
): EditHistory<Value> {
  if (value === history.current) {
    return history;
  }
  const step = { before: history.current, after: value };
  return {
    current: value,
    undoStack: [...history.undoStack, step].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

export function undoEdit<Value>(
  history: EditHistory<Value>,
): EditHistory<Value> {
  const { undoStack, redoStack } = history;
  if (undoStack.length === 0) {
    return history;
  }
  const step = undoStack[undoStack.length - 1];
  return {
    current: step.before,
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, step],
  };
}

export function redoEdit<Value>(
  history: EditHistory<Value>,
): EditHistory<Value> {
  const { undoStack, redoStack } = history;
  if (redoStack.length === 0) {
    return history;
  }
  const step = redoStack[redoStack.length - 1];
  return {
    current: step.after,
    undoStack: [...undoStack, step],
    redoStack: redoStack.slice(0, -1),
  };
}
