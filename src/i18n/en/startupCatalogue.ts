import attendance from './attendance.json';
import auth from './auth.json';
import carpool from './carpool.json';
import common from './common.json';
import events from './events.json';
import finder from './finder.json';
import home from './home.json';
import location from './location.json';
import messages from './messages.json';
import navigation from './navigation.json';
import prayer from './prayer.json';
import reminders from './reminders.json';
import sync from './sync.json';
import tools from './tools.json';

/** The areas whose texts appear on sign-in, Home or the tab bar. The others load on demand. */
export const STARTUP_CATALOGUE = {
  attendance,
  auth,
  carpool,
  common,
  events,
  finder,
  home,
  location,
  messages,
  navigation,
  prayer,
  reminders,
  sync,
  tools,
};
