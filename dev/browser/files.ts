import type { Files } from '@/services/files';
import { createFiles } from '../standIns/files';
import type { Sandbox } from '../standIns/sandbox';
import { download } from './dialog';
import { choices, goesAhead } from './state';

/** Opens the browser's file chooser. Cancelling gives an empty list. */
export function chooseFiles(multiple: boolean, accept = ''): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export function createBrowserFiles(sandbox: Sandbox): Files {
  // One address for each photo, so that showing it again takes no more memory.
  const addresses = new Map<string, string>();
  return createFiles(sandbox, {
    chooseFiles,
    async saveFile(file) {
      if (!(await goesAhead(choices.saveDialog))) {
        return { type: 'cancelled' };
      }
      download(file, file.name);
      return { type: 'saved', name: file.name };
    },
    imageUri(path, bytes) {
      const address =
        addresses.get(path) ?? URL.createObjectURL(new Blob([bytes]));
      addresses.set(path, address);
      return address;
    },
  });
}
