const { readFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

function addIndexPage(metroMiddleware) {
  return (request, response, next) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname !== '/') {
      return metroMiddleware(request, response, next);
    }
    const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
    response.setHeader('Content-Type', 'text/html');
    response.end(page.replace('%DEV%', searchParams.get('dev') !== 'false'));
  };
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // Selects the renderer. No other module is mapped.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: addIndexPage },
});
