import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createWebServices } from '../src/platform/web/createWebServices';
import './global.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createWebServices()} />,
);
