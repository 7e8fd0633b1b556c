import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/app/App';
import { createStore } from '../src/app/store';
import { i18n } from '../src/i18n';
import type { DeviceServices } from '../src/services/device';
import { buildLinking } from './linking';
import { loadFonts } from './loadFonts';

/** Renders the app against the server that served the page. */
export async function startApp(device: DeviceServices): Promise<void> {
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  // Otherwise inactive tabs stay in the page, where the keyboard can reach them.
  enableScreens();
  const runtime = createStore({ device, apiUrl: window.location.origin });
  await loadFonts();
  createRoot(document.getElementById('root')!).render(
    <App runtime={runtime} buildLinking={buildLinking} />,
  );
}
