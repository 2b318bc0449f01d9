import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Hermes has no `crypto` global. Both targets implement this. */
export interface Spec extends TurboModule {
  /** Returns a random (version 4) UUID in lower case. */
  createUuid(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUuid');
