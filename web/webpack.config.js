const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const { DefinePlugin, IgnorePlugin } = require('webpack');

const rootDirectory = path.resolve(__dirname, '..');

/** The desktop build. The preview extends it. */
module.exports = (_environment, { mode = 'production' }) => ({
  mode,
  context: rootDirectory,
  entry: './web/index.ts',
  output: {
    path: path.join(rootDirectory, 'build/web'),
    publicPath: '/app/',
    // The server lets browsers cache everything under assets/ for good.
    filename: 'assets/[name].[contenthash].js',
    assetModuleFilename: 'assets/[name].[contenthash][ext]',
    clean: true,
  },
  stats: 'errors-warnings',
  performance: false,
  // Inlining a hook into a component merges their variables, which breaks closures.
  optimization: { minimizeOptions: { javascript: { compress: { inline: false } } } },
  // gesture-handler requires these optional peers inside try/catch.
  ignoreWarnings: [/react-native-(worklets|reanimated)/],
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
          envName: mode,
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
    new HtmlWebpackPlugin({ template: './web/index.html', favicon: './src/assets/logo.svg' }),
    new DefinePlugin({ __DEV__: mode === 'development', global: 'globalThis' }),
    // The app imports the one moment locale that it needs.
    new IgnorePlugin({ resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/ }),
  ],
});
