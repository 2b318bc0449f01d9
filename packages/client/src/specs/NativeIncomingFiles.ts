import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule
} from 'react-native';

/** The queue of files that other apps opened in Braidlight. Only the container app implements it. */
export interface Spec extends TurboModule {
  /** Empties the queue, and resolves to the paths of temporary copies. */
  takePendingPaths(): Promise<string[]>;
  readonly onFilesQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeIncomingFiles');
