import { i18n } from '../../i18n';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0];
}

export function getInitials(name: string): string {
  const letters = name.split(' ').map(word => Array.from(word)[0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters[letters.length - 1] : '')).toUpperCase();
}

/** Returns a duration such as "25 min", "2 h" or "4 h 10". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.trunc(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.hours', { hours })
    : i18n.t('common.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}
