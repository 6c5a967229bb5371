import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

export const ASSET_PREFIX = '/preview/';
export const PAGE_DIRECTORY = fileURLToPath(new URL('page', import.meta.url));

const FONT_DIRECTORY = fileURLToPath(new URL('../../app/assets/fonts', import.meta.url));
const ICON_FONT_FILES = ['Ionicons.ttf', 'MaterialCommunityIcons.ttf'];

function getPackageDirectory(packageName) {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

// As on a phone, a font's family is its file name.
function formatFontFace(relativeUrl) {
  const family = path.basename(relativeUrl, '.ttf');
  return `@font-face { font-family: '${family}'; src: url('${relativeUrl}'); }`;
}

async function createFontStylesheet() {
  const textFontFiles = (await readdir(FONT_DIRECTORY)).filter((name) => name.endsWith('.ttf'));
  return [
    ...textFontFiles.map((name) => formatFontFace(`fonts/${name}`)),
    ...ICON_FONT_FILES.map((name) => formatFontFace(`icons/${name}`)),
  ].join('\n');
}

/** Serves the bundle, fonts and map outlines under `ASSET_PREFIX`. */
export function registerAssetRoutes(app, bundleDirectory) {
  const directories = {
    bundle: bundleDirectory,
    fonts: FONT_DIRECTORY,
    images: path.join(FONT_DIRECTORY, '../images'),
    icons: path.join(getPackageDirectory('react-native-vector-icons'), 'Fonts'),
    leaflet: path.join(getPackageDirectory('leaflet'), 'dist'),
    'us-atlas': getPackageDirectory('us-atlas'),
    'world-atlas': getPackageDirectory('world-atlas'),
  };
  app.register(fastifyStatic, { root: PAGE_DIRECTORY, prefix: ASSET_PREFIX });
  for (const [name, root] of Object.entries(directories)) {
    app.register(fastifyStatic, { root, prefix: `${ASSET_PREFIX}${name}/`, decorateReply: false });
  }
  app.get(`${ASSET_PREFIX}fonts.css`, async (_request, reply) =>
    reply.type('text/css').send(await createFontStylesheet()),
  );
}
