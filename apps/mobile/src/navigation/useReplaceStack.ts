import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { type RouteParams, useAppNavigation } from './routes';

type SessionRoute = { name: 'Quiz' | 'Chat' } | { name: 'Summary'; params: RouteParams['Summary'] };

/** Replaces everything above Home with one route, so that back from a summary leads Home. */
export function useReplaceStack() {
  const navigation = useAppNavigation();
  return useCallback(
    (route: SessionRoute) =>
      navigation.dispatch(({ routes: [homeRoute] }) =>
        // Reusing its key keeps Home mounted.
        CommonActions.reset({ routes: [{ name: 'Home', key: homeRoute?.key }, route] }),
      ),
    [navigation],
  );
}
