import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** react-native-share refuses to run in an app extension. Only the extension implements this. */
export interface Spec extends TurboModule {
  /** Presents the share sheet from the view of `instanceId`. Resolves when the user shares or cancels. */
  shareFiles(instanceId: number, paths: ReadonlyArray<string>): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeShareSheet');
