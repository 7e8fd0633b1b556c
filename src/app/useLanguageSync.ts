import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useUpdateProfileMutation } from '../services/api';
import { languageSaved, selectUnsavedLanguage } from '../services/session';
import { useIsOnline } from '../services/sync';

/** Sends the chosen language to the server. A failed attempt repeats at the next reconnect or start. */
export function useLanguageSync(): void {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const language = useSelector(selectUnsavedLanguage);
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    if (isOnline && language) {
      updateProfile({ profilePatch: { language } }).then(({ error }) => {
        if (!error) {
          dispatch(languageSaved(language));
        }
      });
    }
  }, [dispatch, isOnline, language, updateProfile]);
}
