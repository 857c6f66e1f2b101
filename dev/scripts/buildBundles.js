// Builds the release bundle and Hermes bytecode of each platform into build/, as the native builds
// do, and checks what they contain.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  findMissingGlobalsInBundle,
  findToolingSources,
  splitBundle,
} from '../checks/findBundleFaults';
import { PROJECT_DIRECTORY } from '../checks/sourceFiles';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_SIZE = 8_000_000;

const REACT_NATIVE_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
    process.platform
  ],
);

const formatMegabytes = byteSize => `${(byteSize / 1e6).toFixed(2)} MB`;

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildPlatform(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, { recursive: true });

  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': outputDirectory,
  };
  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    ...Object.entries(options).flat(),
  ]);
  const hermesFlags = ['-O', '-output-source-map', '-emit-binary', '-w'];
  runCommand(HERMESC_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);

  return {
    bundleCode: fs.readFileSync(bundlePath, 'utf8'),
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
    bytecodeByteSize: fs.statSync(bytecodePath).size,
  };
}

for (const platform of PLATFORMS) {
  const { bundleCode, sourcePaths, bytecodeByteSize } = buildPlatform(platform);
  const modules = splitBundle(bundleCode, sourcePaths);
  const faults = [...findToolingSources(sourcePaths), ...findMissingGlobalsInBundle(modules)];
  if (bytecodeByteSize >= MAX_BYTECODE_BYTE_SIZE) {
    faults.push(`The bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_SIZE)}`);
  }

  console.log(
    `${platform}: ${modules.length} modules, ${formatMegabytes(bytecodeByteSize)} of bytecode`,
  );
  faults.forEach(fault => console.error(`  ${fault}`));
  if (faults.length > 0) {
    process.exitCode = 1;
  }
}
