import { getLanguage } from '../../i18n';
import { api, type ApiRequest, type CreateImportApiArg, type ImportJob } from '../../services/api';
import type { PickedFile } from '../../services/device';

export type ImportUpload = Pick<CreateImportApiArg, 'charset' | 'pricesIncludeVat'> & {
  file: PickedFile;
};

// Uploading 10 MB on a mobile connection and planning a year for every row outlast the usual timeout.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

function buildUploadRequest(
  url: string,
  file: PickedFile,
  params?: ApiRequest['params'],
): ApiRequest {
  const body = new FormData();
  file.appendTo(body, 'file');
  return { url, method: 'POST', body, params, timeout: UPLOAD_TIMEOUT_MS };
}

/** The multipart operations, whose body the generator cannot build from a device's file. */
export const { useCheckImportMutation, useConfirmImportMutation, useSendImportToSupportMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      checkImport: build.mutation<ImportJob, ImportUpload>({
        query: ({ file, ...options }) =>
          buildUploadRequest('/imports', file, {
            ...options,
            language: getLanguage(),
            dryRun: true,
          }),
      }),
      confirmImport: build.mutation<ImportJob, ImportUpload>({
        query: ({ file, ...options }) =>
          buildUploadRequest('/imports', file, { ...options, language: getLanguage() }),
        invalidatesTags: ['imports', 'relations', 'assignments', 'categories'],
      }),
      sendImportToSupport: build.mutation<void, PickedFile>({
        query: file => buildUploadRequest('/imports/help', file),
      }),
    }),
  });
