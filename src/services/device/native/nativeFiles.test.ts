import { downloadFile, stopDownload, type DownloadResultT } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeFiles } from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  types: { allFiles: '*/*', images: 'image/*' },
}));

const PDF_URL = 'http://api.test/invoices/1/pdf';

function mockDownload(result: Partial<DownloadResultT>): void {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 7,
    promise: Promise.resolve({ jobId: 7, statusCode: 200, bytesWritten: 4, ...result }),
  });
}

test('a file is saved inside the cache directory, whatever its name', async () => {
  mockDownload({ headers: { 'content-type': 'application/pdf' } });

  const file = await nativeFiles.downloadFile(new Request(PDF_URL), '../F 1.pdf');

  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fromUrl: PDF_URL, toFile: '/cache/..-F-1.pdf' }),
  );
  expect(file).toMatchObject({ uri: 'file:///cache/..-F-1.pdf', mimeType: 'application/pdf' });
});

test('a download sends the headers of its request', async () => {
  mockDownload({});
  const headers = { authorization: 'Bearer access-1' };

  await nativeFiles.downloadFile(new Request(PDF_URL, { headers }), 'a.pdf');

  expect(downloadFile).toHaveBeenLastCalledWith(expect.objectContaining({ headers }));
});

test('a refused download resolves to the error response', async () => {
  mockDownload({ statusCode: 401, body: '{"code":"invalid_token"}' });

  const response = (await nativeFiles.downloadFile(new Request(PDF_URL), 'a.pdf')) as Response;

  expect(response.status).toBe(401);
  expect(await response.json()).toEqual({ code: 'invalid_token' });
});

test('an aborted request stops its download with a timeout error', async () => {
  jest.mocked(downloadFile).mockReturnValue({ jobId: 7, promise: new Promise(() => {}) });
  const controller = new AbortController();
  const request = new Request(PDF_URL, { signal: controller.signal });
  const download = nativeFiles.downloadFile(request, 'a.pdf');

  controller.abort();

  await expect(download).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('sharing does not fail when the user cancels', async () => {
  await nativeFiles.shareFile({
    uri: 'file:///cache/a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a picked file is uploaded by its descriptor', async () => {
  const descriptor = { uri: 'content://1', name: 'round.csv', type: 'text/csv' };
  jest.mocked(pick).mockResolvedValue([descriptor] as never);
  const append = jest.fn();

  (await nativeFiles.pickFile('spreadsheet'))?.appendTo({ append } as never, 'file');

  expect(append).toHaveBeenCalledWith('file', descriptor);
});

test('a cancelled pick gives null', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFiles.pickFile('image')).toBeNull();
});

test('any other picker failure is passed on', async () => {
  jest.mocked(pick).mockRejectedValue(new Error('no provider'));

  await expect(nativeFiles.pickFile('image')).rejects.toThrow('no provider');
});
