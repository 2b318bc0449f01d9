import { useAudioUnitConnection } from './AudioUnitContext';
import { useAudioUnitState } from './useAudioUnitState';

interface UndoRedo {
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
}

export function useUndoRedo(): UndoRedo {
  const { editor } = useAudioUnitConnection();
  return {
    canUndo: useAudioUnitState(() => editor.getHistory().undoStack.length > 0),
    canRedo: useAudioUnitState(() => editor.getHistory().redoStack.length > 0),
    undo: () => editor.undo(),
    redo: () => editor.redo()
  };
}
