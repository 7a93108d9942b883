import type { FileService } from '../../src/services/Services';
import { decodeTextFile } from '../../src/services/textFile';

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFiles: FileService = {
  async pickTextFile(maxByteCount) {
    const file = await pickFile();
    return file
      ? decodeTextFile(file.name, new Uint8Array(await file.arrayBuffer()), maxByteCount)
      : { status: 'canceled' };
  },
  async saveTextFile(name, text) {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return 'saved';
  },
};
