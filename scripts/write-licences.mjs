// Writes the licence of each library that the app depends on directly, for the Licences screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const WORKSPACES = ['packages/core', 'packages/mobile'];
const OUTPUT_PATH = 'packages/mobile/src/features/about/licences.json';

function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(workspace, name) {
  const searchDirectories = createRequire(resolve(workspace, 'package.json')).resolve.paths(name);
  return searchDirectories.map((directory) => join(directory, name)).find(existsSync);
}

/** Joins the lines of each paragraph, which the screen wraps at its own width. */
function readLicenceText(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^licen[cs]e/i.test(entry.name))
    .flatMap(({ name }) =>
      readFileSync(join(directory, name), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const licences = WORKSPACES.flatMap((workspace) =>
  Object.keys(readManifest(workspace).dependencies)
    .filter((name) => !name.startsWith('@seamlight/'))
    .map((name) => {
      const directory = findPackageDirectory(workspace, name);
      const { license } = readManifest(directory);
      return {
        id: name,
        licence: license,
        text: readLicenceText(directory) || `Released under the ${license} licence.`,
      };
    }),
).sort((first, second) => first.id.localeCompare(second.id, 'en'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
