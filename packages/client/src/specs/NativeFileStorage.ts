import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The file operations that react-native-fs lacks. Both targets implement it. */
export interface Spec extends TurboModule {
  /** Resolves to the container of the App Group that Info.plist names. */
  getAppGroupDirectory(): Promise<string>;
  /** Writes UTF-8 `text` to a temporary file and renames it to `path`. Creates missing parent directories. */
  writeFileAtomically(path: string, text: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFileStorage');
