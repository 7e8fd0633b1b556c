import { writeFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeFiles } from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  types: { allFiles: '*/*', images: 'image/*' },
}));

class FakeFileReader {
  result = '';
  onload = () => {};

  async readAsDataURL(content: Blob): Promise<void> {
    this.result = `data:${content.type};base64,${btoa(await content.text())}`;
    this.onload();
  }
}

test('a file is saved inside the cache directory, whatever its name', async () => {
  globalThis.FileReader = FakeFileReader as never;

  const file = await nativeFiles.saveFile(
    '../F 1.pdf',
    new Blob(['%PDF'], { type: 'application/pdf' }),
  );

  expect(writeFile).toHaveBeenCalledWith('/cache/..-F-1.pdf', btoa('%PDF'), 'base64');
  expect(file).toMatchObject({ uri: 'file:///cache/..-F-1.pdf', mimeType: 'application/pdf' });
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
