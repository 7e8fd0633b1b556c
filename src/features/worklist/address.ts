import { Platform } from 'react-native';

/** Splits "Kerkstraat 5, 8011 AB Zwolle" into "Kerkstraat 5" and "Zwolle". */
export function splitAddress(address: string): { street: string; city: string } {
  const match = /^(.+),\s*(?:\d{4}(?: ?[A-Z]{2})?\s+)?([^,]+)$/.exec(address);
  return match ? { street: match[1], city: match[2] } : { street: address, city: '' };
}

/** Returns a link that the phone's own navigation app opens. */
export function buildNavigationUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
