const path = require('node:path');
const buildDesktopConfig = require('../web/webpack.config');

const desktopConfig = buildDesktopConfig({}, { mode: 'development' });
const APP_PATH = desktopConfig.output.publicPath;

module.exports = {
  ...desktopConfig,
  entry: './dev/preview/index.ts',
  output: { publicPath: APP_PATH },
  devtool: 'cheap-source-map',
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(desktopConfig.context, '.cache/webpack'),
    buildDependencies: {
      config: [__filename],
      patches: [path.join(desktopConfig.context, 'patches/')],
    },
  },
  infrastructureLogging: { level: 'warn' },
  devServer: {
    host: 'localhost',
    port: process.env.PREVIEW_PORT ?? 3000,
    static: false,
    compress: false,
    webSocketServer: { options: { path: `${APP_PATH}reload` } },
    client: { logging: 'warn', webSocketURL: { pathname: `${APP_PATH}reload` } },
    historyApiFallback: { index: APP_PATH },
    setupMiddlewares: middlewares => [
      {
        name: 'redirect-root',
        middleware: (request, response, next) =>
          request.path === '/' ? response.redirect(APP_PATH) : next(),
      },
      ...middlewares,
    ],
    proxy: [
      {
        // Everything except the app and the dev server's control routes is the API.
        context: requestPath => !/^\/+(app|dev)(\/|$)/.test(requestPath),
        target: `http://127.0.0.1:${process.env.PORT ?? 8080}`,
        ws: true,
        logLevel: 'silent',
      },
    ],
  },
};
