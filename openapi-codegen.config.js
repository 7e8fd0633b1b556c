module.exports = {
  schemaFile: './server/openapi.yaml',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/endpoints.gen.ts',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: false, mutations: true },
  tag: true,
  useUnknown: true,
  // Files go through the downloadFile endpoint, which stores them on the device.
  filterEndpoints: name => !name.startsWith('download'),
  // A preview is a POST that changes nothing.
  endpointOverrides: [{ pattern: /^preview/, type: 'query' }],
};
