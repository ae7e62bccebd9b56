import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { addNetworkListener } from '../services/network';
import { useAppDispatch } from '../store/hooks';
import { revokeRetiredTokens } from '../store/sign-out';

/** Refetches what is on screen when the app returns to the foreground or the network returns. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(revokeRetiredTokens);
    return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const removeNetworkListener = addNetworkListener((isOnline) => {
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) void dispatch(revokeRetiredTokens);
      });
      return () => {
        appStateSubscription.remove();
        removeNetworkListener();
      };
    });
  }, [dispatch]);
}
