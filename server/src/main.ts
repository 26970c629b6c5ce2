import { systemClock } from '@riwaq/core';
import { exitWithError } from './exitWithError';
import { runServer } from './runServer';

runServer(systemClock).catch(exitWithError);
