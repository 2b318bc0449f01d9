import type { BirpcReturn } from 'birpc';

import {
  createRpc,
  RPC_SOCKET_PATH,
  type HostFunctions,
  type PageFunctions,
  type StoredValues,
  type ViewState
} from '../protocol/rpc';
import { openHostSocket } from './hostSocket';

export type Host = BirpcReturn<HostFunctions, PageFunctions>;

interface HostEvents {
  connectionChange: boolean;
  storeChange: StoredValues;
  viewStateChange: ViewState;
}

/** A page's connection to the dev host. It reconnects after a restart. */
export class HostConnection {
  isConnected = false;
  private readonly events = new EventTarget();
  private connectedHost = this.connectToHost();

  /** Waits while the host is down, and repeats a request that a disconnection interrupted. Requests keep their order. */
  async callHost<Result>(
    sendRequest: (host: Host) => Promise<Result>
  ): Promise<Result> {
    const host = await this.connectedHost;
    try {
      return await sendRequest(host);
    } catch (error) {
      if (host.$closed) {
        return this.callHost(sendRequest);
      }
      throw error;
    }
  }

  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof HostEvents>(
    name: Name,
    listener: (detail: HostEvents[Name]) => void
  ): () => void {
    function handleEvent(event: Event): void {
      listener((event as CustomEvent<HostEvents[Name]>).detail);
    }
    this.events.addEventListener(name, handleEvent);
    return () => this.events.removeEventListener(name, handleEvent);
  }

  private emitEvent<Name extends keyof HostEvents>(
    name: Name,
    detail: HostEvents[Name]
  ): void {
    this.events.dispatchEvent(new CustomEvent(name, { detail }));
  }

  private setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emitEvent('connectionChange', isConnected);
  }

  private async connectToHost(): Promise<Host> {
    const socket = await openHostSocket(RPC_SOCKET_PATH);
    const host = createRpc<HostFunctions, PageFunctions>(socket, {
      updateViewState: (state) => this.emitEvent('viewStateChange', state),
      handleStoreChange: (values) => this.emitEvent('storeChange', values)
    });
    socket.addEventListener('close', () => {
      this.connectedHost = this.connectToHost();
      host.$close();
      this.setConnected(false);
    });
    this.setConnected(true);
    return host;
  }
}
