import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import type { SyncState } from './types';

type Dispatch = Parameters<typeof setupListeners>[0];

/** Feeds the connection and foreground state into the store. Returns the function that stops it. */
export function watchConnectivity(dispatch: Dispatch, apiUrl: string): () => void {
  NetInfo.configure({
    // The default probe is a Google host; what matters is whether our own server answers.
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let wasOnline = true;
    const unsubscribeNetInfo = NetInfo.addEventListener(state => {
      const isOnline = state.isConnected !== false && state.isInternetReachable !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    const appStateSubscription = AppState.addEventListener('change', status =>
      dispatch(status === 'active' ? onFocus() : onFocusLost()),
    );
    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  });
}

function selectIsOnline(state: SyncState): boolean {
  // React Native has no navigator.onLine, so the flag starts undefined there.
  return state.api.config.online !== false;
}

/** Reports whether the app is both online and in the foreground. */
export function selectIsActive(state: SyncState): boolean {
  return selectIsOnline(state) && state.api.config.focused;
}

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}
