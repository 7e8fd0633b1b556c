export const REQUEST_TIMEOUT_MS = 15_000;

/** Europe/Brussels has the same offsets, so this holds for every company. */
export const COMPANY_TIME_ZONE = 'Europe/Amsterdam';
