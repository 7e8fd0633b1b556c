import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { createStore } from '../../src/app/store';
import { loadFonts } from './loadFonts';
import { previewDeviceServices } from './previewDeviceServices';

const runtime = createStore({ device: previewDeviceServices, apiUrl: window.location.origin });

loadFonts().then(() =>
  createRoot(document.getElementById('root')!).render(<App runtime={runtime} />),
);
