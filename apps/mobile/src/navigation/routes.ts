import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SessionResult } from '../domain/session';

export type RouteParams = {
  Home: undefined;
  Quiz: undefined;
  Chat: undefined;
  Summary: SessionResult;
  Progress: undefined;
  Character: { characterId: string };
  Focus: { characterIds: string[] };
  Reset: undefined;
  Settings: undefined;
  KeyboardHelp: undefined;
  Feedback: undefined;
  TipJar: undefined;
  Privacy: undefined;
  Licences: undefined;
  Licence: { name: string; copyright: string; licence: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
