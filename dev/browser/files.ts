import type { Files } from '@/services/files';
import { createFiles } from '../standIns/files';
import type { Sandbox } from '../standIns/sandbox';

/** Opens the browser's file chooser. Null means that it was cancelled. */
export function chooseFile(accept = ''): Promise<File | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    input.click();
  });
}

export function createBrowserFiles(sandbox: Sandbox): Files {
  // One address for each photo, so that showing it again takes no more memory.
  const addresses = new Map<string, string>();
  return createFiles(sandbox, {
    chooseFile,
    imageUri(path, bytes) {
      const address =
        addresses.get(path) ?? URL.createObjectURL(new Blob([bytes]));
      addresses.set(path, address);
      return address;
    },
  });
}
