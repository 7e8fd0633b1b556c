/** The usual reasons that a visit was not possible. Each key names a text in common.skipReasons. */
export const SKIP_REASONS = [
  { key: 'nobodyHome', icon: 'home-off-outline' },
  { key: 'noAccess', icon: 'lock-outline' },
  { key: 'weather', icon: 'weather-pouring' },
  { key: 'declined', icon: 'account-cancel-outline' },
  { key: 'noTime', icon: 'clock-alert-outline' },
] as const;
