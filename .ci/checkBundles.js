// Builds a release bundle per platform, compiles it to bytecode and checks its modules.
// Usage: node .ci/checkBundles.js [--max-workers <count>] <platform>...
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';

const require = createRequire(import.meta.url);

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundles');
// A release bundle requires an https address. These bundles never run, so any will do.
const API_URL = 'https://crm.example.com';
const HERMESC_DIRECTORY_BY_HOST = {
  'linux-x64': 'linux64-bin',
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
};

const formatFileSize = filePath => `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;

function buildBundle({platform, bundlePath, sourceMapPath, maxWorkers}) {
  execFileSync(
    'npx',
    [
      ...['react-native', 'bundle', '--entry-file', 'index.js', '--dev', 'false'],
      ...['--platform', platform, '--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...(maxWorkers ? ['--max-workers', maxWorkers] : []),
    ],
    {cwd: MOBILE_DIRECTORY, env: {...process.env, API_URL}, stdio: 'inherit'},
  );
}

function assertNoDevModules(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  // If the source map changed its path format, the filter below would match nothing.
  if (!modulePaths.includes('mobile/index.js')) {
    throw new Error(`${sourceMapPath} must list mobile/index.js among its sources`);
  }

  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith('dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devModulePaths.join(', ')}`);
  }
}

/** Returns the bytecode's size, or the reason why this host cannot compile it. */
function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_DIRECTORY_BY_HOST[host]) return `not compiled (no hermesc for ${host})`;

  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermesc = path.join(
    packageDirectory,
    'hermesc',
    HERMESC_DIRECTORY_BY_HOST[host],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return formatFileSize(bytecodePath);
}

const {positionals: platforms, values: options} = parseArgs({
  allowPositionals: true,
  options: {'max-workers': {type: 'string'}},
});
if (platforms.length === 0) throw new Error('Pass at least one platform: android or ios');

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of platforms) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;

  buildBundle({platform, bundlePath, sourceMapPath, maxWorkers: options['max-workers']});
  assertNoDevModules(sourceMapPath);
  const bytecodeSize = compileBytecode(bundlePath);
  console.log(`${platform}: JavaScript ${formatFileSize(bundlePath)}, bytecode ${bytecodeSize}`);
}
