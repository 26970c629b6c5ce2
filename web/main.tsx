import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createWebServices } from '../src/platform/web/createWebServices';
import { reloadOnMissingChunk } from '../src/platform/web/releaseUpdates';
import { enableKeyboardConventions } from './enableKeyboardConventions';
import './global.css';
import { registerServiceWorker } from './registerServiceWorker';

registerServiceWorker();
reloadOnMissingChunk();
enableKeyboardConventions();

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createWebServices()} />,
);
