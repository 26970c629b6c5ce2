import { systemClock } from '@riwaq/core';
import { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { runWithDatabase } from '../../../database/runWithDatabase';
import { importMosques } from './importService';

export const command = new Command('import-mosques')
  .description('add the mosques in an OpenStreetMap export as unclaimed listings')
  .argument('<file>', 'Overpass JSON or GeoJSON')
  .action(async (filePath: string) => {
    const fileText = await readFile(filePath, 'utf8');
    const { mosqueCount, addedCount, updatedCount } = await runWithDatabase(pool =>
      importMosques(pool, fileText, systemClock.getNow()),
    );
    const unchangedCount = mosqueCount - addedCount - updatedCount;
    console.log(
      `Read ${mosqueCount} mosques: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged.`,
    );
    console.log('Data © OpenStreetMap contributors, under the Open Database License.');
  });
