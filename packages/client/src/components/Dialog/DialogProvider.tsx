import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { View, type Insets } from 'react-native';

import { useRequiredContext } from '../../app/useRequiredContext';
import { layoutStyles } from '../../theme/layoutStyles';
import type { ConfirmationOptions } from './ConfirmationDialog';
import { DialogOverlay, type DialogRequest } from './DialogOverlay';
import type { MenuOptions } from './MenuDialog';
import type { MessageOptions } from './MessageDialog';
import type { NamePromptOptions } from './NamePromptDialog';
import { Toast } from './Toast';

interface Dialogs {
  /** Resolves to false if the user cancels or dismisses the dialog. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showMenu: (options: MenuOptions) => void;
  showMessage: (options: MessageOptions) => void;
  showNamePrompt: (options: NamePromptOptions) => void;
  showToast: (message: string) => void;
}

interface QueueEntry {
  id: number;
  request: DialogRequest;
  resolve: (isConfirmed: boolean) => void;
}

/** In a root view below this height a dialog is wider, so that its text takes fewer lines. */
const SHORT_VIEW_HEIGHT = 240;
const MAX_DIALOG_WIDTHS = { regular: 340, short: 640 } as const;

const DialogContext = createContext<Dialogs | null>(null);

interface DialogProviderProps {
  /** The edges of the root view that a dialog must not cover. */
  insets?: Insets;
  children: ReactNode;
}

/**
 * Draws dialogs inside the root view, because `Alert` and `Modal` fail in an
 * extension. A dialog that is requested while another is open waits in a queue.
 */
export function DialogProvider({
  insets,
  children
}: DialogProviderProps): ReactElement {
  const [queue, setQueue] = useState<QueueEntry[]>([]);
  const nextId = useRef(0);
  const [openEntry] = queue;
  const [isViewShort, setIsViewShort] = useState(false);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const hideToast = useCallback(() => setToastMessage(null), []);

  const dialogs = useMemo((): Dialogs => {
    function enqueueDialog(request: DialogRequest): Promise<boolean> {
      const id = nextId.current++;
      // The toast could cover the dialog's buttons.
      setToastMessage(null);
      return new Promise((resolve) =>
        setQueue((entries) => [...entries, { id, request, resolve }])
      );
    }
    return {
      requestConfirmation: (options) =>
        enqueueDialog({ kind: 'confirmation', options }),
      showMenu: (options) => void enqueueDialog({ kind: 'menu', options }),
      showMessage: (options) =>
        void enqueueDialog({ kind: 'message', options }),
      showNamePrompt: (options) =>
        void enqueueDialog({ kind: 'namePrompt', options }),
      showToast: setToastMessage
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {/* A view that is never flattened keeps its native children mounted when aria-hidden changes. */}
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) =>
          setIsViewShort(nativeEvent.layout.height < SHORT_VIEW_HEIGHT)
        }
        aria-hidden={openEntry !== undefined}
        style={layoutStyles.fill}>
        {children}
      </View>
      {openEntry && (
        <DialogOverlay
          key={openEntry.id}
          request={openEntry.request}
          insets={insets}
          maxWidth={MAX_DIALOG_WIDTHS[isViewShort ? 'short' : 'regular']}
          onClose={(isConfirmed) => {
            setQueue((entries) =>
              entries.filter((entry) => entry !== openEntry)
            );
            openEntry.resolve(isConfirmed);
          }}
        />
      )}
      {toastMessage !== null && (
        <Toast
          key={toastMessage}
          message={toastMessage}
          bottomInset={insets?.bottom}
          onTimeout={hideToast}
        />
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
