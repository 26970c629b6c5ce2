// Writes the release Metro bundles and their Hermes bytecode to build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const HERMES_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesCompilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source => source.startsWith(path.resolve('dev') + path.sep));
  if (devSources.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devSources.join(', ')}`);
  }
}

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bundleArguments = `bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`;
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...bundleArguments.split(' ')],
    { stdio: 'inherit' },
  );
  assertNoDevSources(sourceMapPath);
  execFileSync(
    hermesCompilerPath,
    ['-O', '-w', '-emit-binary', '-out', `build/${platform}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}
