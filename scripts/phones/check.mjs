// Checks what can be checked of the phone apps without Xcode or the Android SDK.
import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, parse, relative } from 'node:path';
import { bundleFaults } from './bundle.mjs';
import { linkingFaults } from './linking.mjs';
import { permissionFaults } from './permissions.mjs';

const OUTPUT = 'build/phones';
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

// Source sets that a release leaves out. android/app/build.gradle picks the other flavour.
const UNUSED_SOURCES =
  /(^|\/)(build|debug|test|androidTest|callbackTiramisu)\//;

const read = path => readFileSync(path, 'utf8');
const readJson = path => JSON.parse(read(path));
const bytes = path => statSync(path).size.toLocaleString('en');

/** Returns what a tool printed, or ends the check with it if the tool fails. */
function run(command, ...args) {
  const { status, stdout, error } = spawnSync(command, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(`${error ?? stdout}\nFailed: ${command} ${args.join(' ')}`);
    process.exit(1);
  }
  return stdout;
}

const reactNative = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);

function releaseManifests(folder) {
  return readdirSync(folder, { recursive: true })
    .filter(
      file =>
        /AndroidManifest\w*\.xml$/.test(file) && !UNUSED_SOURCES.test(file),
    )
    .map(file => relative('.', join(folder, file)))
    .map(path => ({ path, xml: read(path) }));
}

function checkPermissions(linked) {
  const folders = Object.values(linked).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
  return permissionFaults(
    releaseManifests('android/app/src'),
    folders.flatMap(releaseManifests),
  );
}

function checkLinking(platform, linked) {
  const folder = `${OUTPUT}/${platform}/codegen`;
  reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
  const generated = readdirSync(folder, { recursive: true }).map(
    file => parse(file).name,
  );
  const libraries = Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native')
    .map(name => ({
      name,
      files: readdirSync(`node_modules/${name}`),
      codegenName: readJson(`node_modules/${name}/package.json`).codegenConfig
        ?.name,
    }));
  return linkingFaults(platform, libraries, linked, generated);
}

function checkBundle(platform) {
  const bundle = `${OUTPUT}/${platform}/index.bundle`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a real release: Metro's cache can outlive a change to Babel's config.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${OUTPUT}/${platform}/assets`,
  );
  run(HERMESC, '-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle);
  console.log(
    `${platform}: ${bytes(bundle)} bytes of JavaScript, ${bytes(`${bundle}.hbc`)} of bytecode`,
  );
  return bundleFaults(read(bundle), readJson(`${bundle}.map`), process.cwd());
}

function report(platform, faults) {
  for (const fault of faults) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT, { recursive: true, force: true });
const linked = JSON.parse(reactNative('config')).dependencies;
console.log(`${Object.keys(linked).length} native libraries are autolinked`);

report('android', checkPermissions(linked));
for (const platform of ['android', 'ios']) {
  mkdirSync(`${OUTPUT}/${platform}`, { recursive: true });
  report(platform, checkLinking(platform, linked));
  report(platform, checkBundle(platform));
}
