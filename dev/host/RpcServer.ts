import type { BirpcReturn } from 'birpc';
import type { WebSocket } from 'ws';

import {
  createRpc,
  DEFAULT_HOST_SETTINGS,
  SHARED_DIRECTORY,
  type HostFunctions,
  type PageFunctions,
  type StoredValues,
  type ViewState
} from '../protocol/rpc';
import type { Session } from './Session';

type Page = BirpcReturn<PageFunctions, HostFunctions>;

/** Answers the pages' calls, and tells each page what the others changed. */
export class RpcServer {
  private readonly pages = new Set<Page>();
  /** The JSON of the last state that each plugin view received. */
  private readonly sentStatesByView = new Map<Page, string>();
  private settingsOwner: Page | undefined;

  constructor(private readonly session: Session) {}

  attachSocket(socket: WebSocket): void {
    const { session } = this;
    const { dataDirectory, track } = session;
    const page: Page = createRpc<PageFunctions, HostFunctions>(socket, {
      listFiles: (directory) => dataDirectory.listFiles(directory),
      getFileSizeBytes: (path) => dataDirectory.getFileSizeBytes(path),
      readTextFile: (path) => dataDirectory.readTextFile(path),
      writeTextFile: async (path, text) => {
        await dataDirectory.writeTextFile(path, text);
        this.publishFileChange(page, path);
      },
      deleteFile: async (path) => {
        await dataDirectory.deleteFile(path);
        this.publishFileChange(page, path);
      },
      getStoredValues: () => session.readStoredValues(),
      setStoredValue: (key, value) => {
        session.setStoredValue(key, value);
        this.publishStoreChange(page, { [key]: value });
      },
      subscribeToViewState: () => this.captureViewState(page),
      applyCommand: (name, commandArguments) => {
        (track.instance[name] as (...values: unknown[]) => void)(
          ...commandArguments
        );
        return this.captureViewState(page);
      },
      getSettings: () => track.settings,
      setSettings: (settings) => {
        this.settingsOwner = page;
        track.settings = settings;
      },
      sendMidi: (bytes) => track.instance.receiveMidiBytes(bytes),
      saveState: () => session.saveState(),
      reloadState: () => session.reloadState(),
      replaceInstance: () => track.replaceInstance()
    });
    this.pages.add(page);
    socket.on('close', () => this.removePage(page));
  }

  /** Sends the instance's state to each view that has an older one. */
  publishViewState(): void {
    for (const [page, sentState] of this.sentStatesByView) {
      const viewState = this.captureViewState(page);
      if (this.sentStatesByView.get(page) !== sentState) {
        void page.updateViewState.asEvent(viewState);
      }
    }
  }

  /** Returns the instance's state, and records it as sent to `page`. */
  private captureViewState(page: Page): ViewState {
    const viewState = this.session.track.getViewState();
    this.sentStatesByView.set(page, JSON.stringify(viewState));
    return viewState;
  }

  private publishFileChange(writingPage: Page, path: string): void {
    if (path.startsWith(SHARED_DIRECTORY)) {
      this.publishStoreChange(writingPage, {});
    }
  }

  private publishStoreChange(
    writingPage: Page,
    changedValues: StoredValues
  ): void {
    for (const page of this.pages) {
      if (page !== writingPage) {
        void page.handleStoreChange.asEvent(changedValues);
      }
    }
  }

  private removePage(page: Page): void {
    const { track } = this.session;
    this.pages.delete(page);
    // A closing page runs no React cleanup.
    if (this.sentStatesByView.delete(page)) {
      track.instance.endAllGestures();
      track.instance.stopMidiLearn();
    }
    if (page === this.settingsOwner) {
      track.settings = DEFAULT_HOST_SETTINGS;
    }
  }
}
