import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve: resolveModule } = createRequire(import.meta.url);

// What a set depends on besides its records: the rules, the title reader, places and shared tables.
const SOURCE_DIRECTORIES = [
  import.meta.dirname,
  path.join(import.meta.dirname, '../titles'),
  path.join(import.meta.dirname, '../places'),
  path.dirname(resolveModule('@scanline-scout/common/lifecycle.js')),
];

function hashSourceFiles() {
  const hash = createHash('sha1');
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = readdirSync(directory, { recursive: true }).filter((name) =>
      name.endsWith('.js'),
    );
    fileNames.sort().forEach((name) => hash.update(readFileSync(path.join(directory, name))));
  }
  return hash.digest('base64url');
}

/** A hash of the source, so that a fix reaches stored sets without anyone raising a number. */
export const DERIVATION_VERSION = hashSourceFiles();
