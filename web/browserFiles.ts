import type { FileServices } from '../src/services/device';

const ACCEPTED_TYPES = { spreadsheet: '.xlsx,.xls,.csv,.tsv,.txt', image: 'image/png,image/jpeg' };

export const browserFiles: FileServices = {
  async downloadFile(request, name) {
    const response = await fetch(request);
    if (!response.ok) {
      return response;
    }
    const content = await response.blob();
    return { uri: URL.createObjectURL(content), name, mimeType: content.type };
  },

  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },

  pickFile(kind) {
    return new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED_TYPES[kind],
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                appendTo: (formData, fieldName) => formData.append(fieldName, file),
              }
            : null,
        );
      });
      input.click();
    });
  },
};
