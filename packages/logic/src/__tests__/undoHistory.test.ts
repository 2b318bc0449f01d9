import {
  EMPTY_UNDO_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit
} from '../undoHistory';

const history = { undoStack: [1, 2], redoStack: [4, 3] };

it('moves the latest edit to the redo stack on undo', () => {
  expect(undoEdit(history)).toEqual({ undoStack: [1], redoStack: [4, 3, 2] });
});

it('moves the latest undone edit back on redo', () => {
  expect(redoEdit(history)).toEqual({ undoStack: [1, 2, 3], redoStack: [4] });
});

it('clears the redo stack on a new edit', () => {
  expect(recordEdit(history, 5)).toEqual({
    undoStack: [1, 2, 5],
    redoStack: []
  });
});

it('ignores undo on an empty history', () => {
  expect(undoEdit(EMPTY_UNDO_HISTORY)).toEqual({
    undoStack: [],
    redoStack: []
  });
});

it('drops the oldest edit beyond 500', () => {
  const undoStack = Array.from({ length: 500 }, (_, index) => index);

  expect(recordEdit({ undoStack, redoStack: [] }, 500).undoStack[0]).toBe(1);
});
