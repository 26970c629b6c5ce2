// The production server, with its clock fixed at the ISO time in the first argument.
import { exitWithError } from '../../../server/src/exitWithError';
import { runServer } from '../../../server/src/runServer';
import { createFakeClock } from '../../standIn/fakeClock';

runServer(createFakeClock(process.argv[2])).catch(exitWithError);
