import { useEffect, useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { useGetProfileQuery } from '../services/api';
import { useDevice } from '../services/device';
import { profileLoaded, resolveLanguage, selectLanguage, useProfile } from '../services/session';
import { useLanguageSync } from './useLanguageSync';
import { useSync } from './useSync';

/** Keeps the language, the stored profile, syncing and the crash reporter in step with the session. */
export function useSessionEffects(): void {
  const dispatch = useDispatch();
  const device = useDevice();
  const userId = useProfile()?.id ?? null;
  const language = resolveLanguage(useSelector(selectLanguage), device);
  const { currentData: loadedProfile } = useGetProfileQuery(undefined, { skip: userId === null });

  useSync(userId);
  useLanguageSync();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => device.crashReporter.setUserId(userId), [device, userId]);

  useEffect(() => {
    if (loadedProfile?.id === userId) {
      dispatch(profileLoaded(loadedProfile));
    }
  }, [dispatch, loadedProfile, userId]);
}
