import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getLanguageTag(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyboardLanguage');
