import { fileURLToPath } from 'node:url';
import { build, watch } from 'rolldown';
import { esmExternalRequirePlugin } from 'rolldown/plugins';

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// Under `"type": "module"`, Rolldown follows Node and ignores a CommonJS library's `__esModule`
// flag, which Metro honors. Resolving each file to itself, without its package.json, restores that.
const metroInteropPlugin = {
  name: 'metro-interop',
  resolveId: {
    filter: { id: /^\.\.?\/.*\.js$/ },
    async handler(specifier, importer) {
      return importer.includes('node_modules')
        ? null
        : (await this.resolve(specifier, importer))?.id;
    },
  },
};

// `react-native` stays external, and the page's import map points it at the second entry.
function createBundleOptions({ outputDirectory, mode = 'development' }) {
  return {
    cwd: resolvePath('../..'),
    input: { app: resolvePath('browser/index.js'), 'react-native-web': 'react-native-web' },
    platform: 'browser',
    plugins: [esmExternalRequirePlugin({ external: ['react-native'] }), metroInteropPlugin],
    resolve: { extensions: ['.web.js', '.js', '.json'] },
    moduleTypes: { '.js': 'jsx', '.png': 'dataurl' },
    transform: {
      jsx: { runtime: 'automatic' },
      define: {
        __DEV__: String(mode === 'development'),
        global: 'globalThis',
        'process.env.NODE_ENV': JSON.stringify(mode),
      },
    },
    onLog(level, log, handleLog) {
      if (log.code === 'UNRESOLVED_IMPORT') {
        handleLog('error', log);
      } else if (!log.id?.includes('node_modules')) {
        handleLog(level, log);
      }
    },
    output: { dir: outputDirectory, chunkFileNames: 'chunk-[name].js' },
  };
}

/** Bundles the app into `outputDirectory`. `mode` is 'development' (default) or 'production'. */
export async function buildBundle(options) {
  await build(createBundleOptions(options));
}

/** Bundles now and on every save. Resolves to `{close}` once the first attempt has finished. */
export function watchBundle({ onBuild, onError, ...options }) {
  const watcher = watch(createBundleOptions(options));
  return new Promise((resolve) => {
    watcher.on('event', async (event) => {
      if (event.code === 'BUNDLE_END') {
        await event.result.close();
        onBuild();
        resolve(watcher);
      } else if (event.code === 'ERROR') {
        onError(event.error);
        resolve(watcher);
      }
    });
  });
}
