import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { Language } from '../../i18n';
import type { Profile } from '../api/endpoints.gen';

interface SessionState {
  /** Kept apart from the query cache, so that eviction can never sign the user out. */
  profile: Profile | null;
  /** The user's choice on this device; null follows the device's language. */
  language: Language | null;
  /** A choice that the server has not stored yet. */
  unsavedLanguage: Language | null;
}

const initialState: SessionState = { profile: null, language: null, unsavedLanguage: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileLoaded(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    signedOut(state) {
      state.profile = null;
      state.unsavedLanguage = null;
    },
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
      state.unsavedLanguage = state.profile && action.payload;
    },
    languageSaved(state, action: PayloadAction<Language>) {
      if (state.unsavedLanguage === action.payload) {
        state.unsavedLanguage = null;
      }
    },
  },
  selectors: {
    selectProfile: state => state.profile,
    selectLanguage: state => state.language,
    selectUnsavedLanguage: state => state.unsavedLanguage,
  },
});

export const { profileLoaded, signedOut, languageChosen, languageSaved } = sessionSlice.actions;
export const { selectProfile, selectLanguage, selectUnsavedLanguage } = sessionSlice.selectors;

/** Returns the signed-in user, or null while signed out. */
export function useProfile(): Profile | null {
  return useSelector(selectProfile);
}
