import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileServices } from '../types';

// Providers label CSV files inconsistently, so any file can be picked and the server judges it.
const PICKER_TYPES = { spreadsheet: types.allFiles, image: types.images };

function encodeBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const nativeFiles: FileServices = {
  async saveFile(name, content) {
    const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
    await writeFile(path, await encodeBase64(content), 'base64');
    return { uri: `file://${path}`, name, mimeType: content.type };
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
