import {
  CachesDirectoryPath,
  downloadFile,
  stopDownload,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { REQUEST_TIMEOUT_MS } from '../../../config';
import type { FileServices } from '../types';

// Providers label CSV files inconsistently, so any file can be picked and the server judges it.
const PICKER_TYPES = { spreadsheet: types.allFiles, image: types.images };

/** Starts the download, and stops it when request.signal aborts. */
function runDownload(request: Request, path: string): Promise<DownloadResultT> {
  const headers: Record<string, string> = {};
  request.headers.forEach((value: string, name: string) => (headers[name] = value));
  const { jobId, promise } = downloadFile({
    fromUrl: request.url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: REQUEST_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    request.signal?.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(Object.assign(new Error(`download to ${path} timed out`), { name: 'TimeoutError' }));
    });
  });
}

export const nativeFiles: FileServices = {
  // Native code writes the body to disk, so a large archive never enters JavaScript memory.
  async downloadFile(request, name) {
    const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
    const { statusCode, headers, body } = await runDownload(request, path);
    const response = new Response(body, { status: statusCode, headers });
    return response.ok
      ? { uri: `file://${path}`, name, mimeType: response.headers.get('Content-Type') ?? '' }
      : response;
  },

  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
  },

  async pickFile(kind) {
    try {
      const [file] = await pick({ type: PICKER_TYPES[kind] });
      const name = file.name ?? kind;
      // React Native's FormData uploads a file from this descriptor instead of a Blob.
      const part = { uri: file.uri, name, type: file.type ?? 'application/octet-stream' };
      return {
        name,
        appendTo: (formData, fieldName) => formData.append(fieldName, part as unknown as Blob),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
