/** Bounds memory, and is deep enough to step back through a browse of a large library. */
const MAX_UNDO_DEPTH = 500;

/** Immutable stacks of edits. The last entry of each is the next to apply. */
export interface UndoHistory<Edit> {
  readonly undoStack: readonly Edit[];
  readonly redoStack: readonly Edit[];
}

export const EMPTY_UNDO_HISTORY: UndoHistory<never> = {
  undoStack: [],
  redoStack: []
};

export function recordEdit<Edit>(
  { undoStack }: UndoHistory<Edit>,
  edit: Edit
): UndoHistory<Edit> {
  return {
    undoStack: [...undoStack, edit].slice(-MAX_UNDO_DEPTH),
    redoStack: []
  };
}

/** Moves the last edit of `undoStack`, if any, to `redoStack`. The caller reverts that edit. */
export function undoEdit<Edit>({
  undoStack,
  redoStack
}: UndoHistory<Edit>): UndoHistory<Edit> {
  return {
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, ...undoStack.slice(-1)]
  };
}

/** Moves the last edit of `redoStack`, if any, to `undoStack`. The caller applies that edit. */
export function redoEdit<Edit>({
  undoStack,
  redoStack
}: UndoHistory<Edit>): UndoHistory<Edit> {
  return {
    undoStack: [...undoStack, ...redoStack.slice(-1)],
    redoStack: redoStack.slice(0, -1)
  };
}
