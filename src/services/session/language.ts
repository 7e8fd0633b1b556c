import { chooseLanguage, type Language } from '../../i18n';
import type { DeviceServices } from '../device';

/** Returns the language that the user chose on this device, or else the device's own. */
export function resolveLanguage(chosenLanguage: Language | null, device: DeviceServices): Language {
  return chosenLanguage ?? chooseLanguage(device.getPreferredLanguages());
}
