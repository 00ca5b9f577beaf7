// Builds both release bundles as Xcode and Gradle do, and checks that they hold no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'bench', 'scripts'];
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

// These bundles are not shipped, so they need no real server.
const APP_API_URL = process.env.APP_API_URL ?? 'https://api.dogear.invalid';

/** Metro writes one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, APP_API_URL },
  });
}

function findDevelopmentSources(sourceMapPath: string): string[] {
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
}

function buildBundle(platform: string): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const sourceMapPath = `${outputDirectory}/index.js.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }

  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

['ios', 'android'].forEach(buildBundle);
