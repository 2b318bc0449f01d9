import type { IncomingFiles } from '../src/app/services';

export class FakeIncomingFiles implements IncomingFiles {
  private readonly pendingPaths: string[] = [];
  private readonly listeners = new Set<() => void>();

  /** Queues `paths`, as the system does when another app shares files with Braidlight. */
  deliverFiles(paths: string[]): void {
    this.pendingPaths.push(...paths);
    for (const listener of this.listeners) {
      listener();
    }
  }

  async takePendingPaths(): Promise<string[]> {
    return this.pendingPaths.splice(0);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
