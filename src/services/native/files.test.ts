import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { fileService } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  readFile: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICKED_URIS = {
  android: 'content://com.android.externalstorage.documents/document/primary%3AMy%20list.csv',
  ios: 'file:///app/tmp/com.noshwheel.app-Inbox/My%20list.csv',
};

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function pickFile(platform, fields = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  pick.mockResolvedValue([{ uri: PICKED_URIS[platform], name: 'My list.csv', size: 5, ...fields }]);
  return fileService.pickTextFile(10);
}

beforeEach(() => {
  jest.resetAllMocks();
  readFile.mockResolvedValue(Buffer.from('Café').toString('latin1'));
  unlink.mockResolvedValue();
  saveDocuments.mockResolvedValue([{ uri: PICKED_URIS.android, name: 'a.json', error: null }]);
});

describe('pickTextFile', () => {
  it('returns the name and text', async () => {
    expect(await pickFile('ios')).toEqual({ status: 'success', name: 'My list.csv', text: 'Café' });
  });

  it.each([
    ['android', PICKED_URIS.android],
    ['ios', 'file:///app/tmp/com.noshwheel.app-Inbox/My list.csv'],
  ])('on %s reads %s', async (platform, expectedPath) => {
    await pickFile(platform);

    expect(readFile).toHaveBeenCalledWith(expectedPath, 'ascii');
  });

  it('refuses a file over maxByteCount without reading it', async () => {
    expect(await pickFile('android', { size: 11 })).toMatchObject({ status: 'tooLarge' });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('refuses a file over maxByteCount whose provider reports no size', async () => {
    readFile.mockResolvedValue('a'.repeat(11));

    expect(await pickFile('android', { size: null })).toMatchObject({ status: 'tooLarge' });
  });

  it('reports a failed read as unreadable', async () => {
    readFile.mockRejectedValue(createNativeError('ENOENT'));

    expect(await pickFile('android')).toEqual({ status: 'unreadable', name: 'My list.csv' });
  });

  it.each([5, 11])('on iOS deletes the copy of a file of %i bytes', async size => {
    await pickFile('ios', { size });

    expect(unlink).toHaveBeenCalledWith(decodeURI(PICKED_URIS.ios));
  });

  it("on Android does not delete the user's file", async () => {
    await pickFile('android');

    expect(unlink).not.toHaveBeenCalled();
  });

  it.each([
    ['OPERATION_CANCELED', 'canceled'],
    ['ASYNC_OP_IN_PROGRESS', 'canceled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unreadable'],
  ])('reports %s as %s', async (code, expectedStatus) => {
    pick.mockRejectedValue(createNativeError(code));

    expect(await fileService.pickTextFile(10)).toMatchObject({ status: expectedStatus });
  });
});

describe('saveTextFile', () => {
  it('offers a file with the name and text', async () => {
    expect(await fileService.saveTextFile('My lists.json', '{}')).toBe('saved');
    expect(writeFile).toHaveBeenCalledWith('/app/cache/My lists.json', '{}', 'utf8');
    expect(saveDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: ['file:///app/cache/My%20lists.json'],
      fileName: 'My lists.json',
    });
  });

  it('reports a dismissed dialog as canceled', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await fileService.saveTextFile('a.json', '{}')).toBe('canceled');
  });

  it('reports the failure that Android returns in a resolved response', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied to the destination file' }]);

    expect(await fileService.saveTextFile('a.json', '{}')).toBe('failed');
  });

  it('deletes the temporary file, also after a failure', async () => {
    saveDocuments.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await fileService.saveTextFile('a.json', '{}');

    expect(unlink).toHaveBeenCalledWith('/app/cache/a.json');
  });
});
