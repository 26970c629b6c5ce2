import { startHallDisplay } from '../../web/display/startHallDisplay';

startHallDisplay();
