import { createRoot } from 'react-dom/client';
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
  const runtime = createStore({ device, apiUrl: window.location.origin });
  await loadFonts();
  createRoot(document.getElementById('root')!).render(
    <App runtime={runtime} buildLinking={buildLinking} />,
  );
}
