import { registerServiceWorker } from '../registerServiceWorker';
import { subscribeToReleases } from '../../src/platform/web/releaseUpdates';
import { startHallDisplay } from './startHallDisplay';

startHallDisplay();
registerServiceWorker();
// Nobody attends a display, and it holds no input to lose.
subscribeToReleases(() => location.reload());
