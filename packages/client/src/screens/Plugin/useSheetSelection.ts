import { useCallback, useState } from 'react';

import type { SheetName } from './layout/sheetLayout';

interface SheetState {
  /** The mounted sheet. */
  sheetName: SheetName | null;
  /** False from the start of its slide out. */
  isOpen: boolean;
}

interface SheetSelection extends SheetState {
  toggleSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
  /** Does nothing if a sheet has opened since `closeSheet`. */
  unmountSheet: () => void;
}

const NO_SHEET: SheetState = { sheetName: null, isOpen: false };

export function useSheetSelection(): SheetSelection {
  const [state, setState] = useState(NO_SHEET);
  return {
    ...state,
    toggleSheet: (sheetName) =>
      setState((previous) => ({
        sheetName,
        isOpen: sheetName !== previous.sheetName || !previous.isOpen
      })),
    closeSheet: () => setState((previous) => ({ ...previous, isOpen: false })),
    unmountSheet: useCallback(
      () => setState((previous) => (previous.isOpen ? previous : NO_SHEET)),
      []
    )
  };
}
