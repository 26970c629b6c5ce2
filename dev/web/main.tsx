import { createRoot } from 'react-dom/client';
import { createWebServices } from '../../src/platform/web/createWebServices';
import { enableKeyboardConventions } from '../../web/enableKeyboardConventions';
import '../../web/global.css';
import { createDevServices } from '../app/createDevServices';
import { DevApp } from '../app/DevApp';
import { SEED_POSITION } from '../seed/seedIds';

const services = createDevServices(createWebServices());
services.location.setResult({ status: 'found', coordinates: SEED_POSITION });

enableKeyboardConventions();
createRoot(document.getElementById('root') as HTMLElement).render(<DevApp services={services} />);
