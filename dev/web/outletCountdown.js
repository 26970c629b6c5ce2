// Serves the script at the URL that it has in the production build.
import '../../web/outletCountdown';
