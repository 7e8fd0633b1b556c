const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const { DefinePlugin } = require('webpack');

const rootDirectory = path.resolve(__dirname, '..');
const APP_PATH = '/app/';

module.exports = {
  mode: 'development',
  context: rootDirectory,
  entry: './dev/preview/index.tsx',
  output: { publicPath: APP_PATH },
  devtool: 'cheap-source-map',
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(rootDirectory, '.cache/webpack'),
    buildDependencies: { config: [__filename] },
  },
  stats: 'errors-warnings',
  // gesture-handler requires these optional peers inside try/catch.
  ignoreWarnings: [/react-native-(worklets|reanimated)/],
  infrastructureLogging: { level: 'warn' },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // Libraries ship their browser variants as .web files; src has none.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      { test: /\.m?js$/, resolve: { fullySpecified: false } },
      {
        test: /\.[jt]sx?$/,
        // Only these libraries ship JSX or Flow.
        exclude: /node_modules[\\/](?!@react-native[\\/]|@react-native-vector-icons|@shopify)/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          presets: [
            [
              'module:@react-native/babel-preset',
              { disableImportExportTransform: true, enableBabelRuntime: false },
            ],
          ],
        },
      },
      { test: /\.(png|svg|ttf)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({
      template: './dev/preview/index.html',
      favicon: './src/assets/logo.svg',
    }),
    new DefinePlugin({ __DEV__: true, global: 'globalThis' }),
  ],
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
