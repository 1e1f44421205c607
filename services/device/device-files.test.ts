import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './device-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: 'spots.gpx', text: '<gpx/>', mimeType: 'application/gpx+xml' };

function stagePickedFile(size?: number) {
  const file = new File(Paths.cache, 'picked.gpx');
  file.create({ overwrite: true });
  file.write('<gpx/>');
  const assets = [{ uri: file.uri, name: 'lake.gpx', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

function getSharedFile() {
  return new File(new Directory(Paths.cache, 'shared-files'), EXPORT.name);
}

test('a picked file is read as text', async () => {
  stagePickedFile(6);

  expect(await deviceFiles.pickTextFile(6)).toEqual({
    status: 'picked',
    name: 'lake.gpx',
    text: '<gpx/>',
  });
});

test.each([6, undefined])(
  'a file over the limit is refused when the picker reports size %s',
  async (size) => {
    stagePickedFile(size);

    expect(await deviceFiles.pickTextFile(5)).toEqual({ status: 'tooLarge' });
  },
);

test('closing the picker is not an error', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickTextFile(6)).toEqual({ status: 'canceled' });
});

test('the iOS copy of a picked file is deleted and the Android original is kept', async () => {
  const file = stagePickedFile(6);
  await deviceFiles.pickTextFile(6);

  expect(file.exists).toBe(Platform.OS === 'android');
});

test('the share sheet receives the written file', async () => {
  let sharedText = '';
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });
  await deviceFiles.shareTextFile(EXPORT);

  expect(sharedText).toBe(EXPORT.text);
});

test('a shared file outlives the share sheet only on Android', async () => {
  await deviceFiles.shareTextFile(EXPORT);

  expect(getSharedFile().exists).toBe(Platform.OS === 'android');
});

test('deleteSharedFiles removes a kept file', async () => {
  await deviceFiles.shareTextFile(EXPORT);
  deviceFiles.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('a failed share leaves no file', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity.'));

  await expect(deviceFiles.shareTextFile(EXPORT)).rejects.toThrow('No activity.');
  expect(getSharedFile().exists).toBe(false);
});
