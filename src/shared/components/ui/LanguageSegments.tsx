import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getLanguage } from '../../../i18n';
import { languageChosen } from '../../../services/session';
import { Segments } from './Segments';

// Each language is named in itself.
export const LANGUAGE_OPTIONS = [
  { value: 'nl', label: 'Nederlands' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSegments(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Segments
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={getLanguage()}
      onChange={language => dispatch(languageChosen(language))}
    />
  );
}
