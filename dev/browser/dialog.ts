export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

const DOWNLOAD_MS = 60_000;

export function download(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  element('a', { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

interface Dialog {
  title: string;
  content: (Node | string)[];
  buttons?: string[];
}

/**
 * Stands in for a window that the phone's system draws over the app.
 * Resolves with the label of the button that closed it, or '' after Escape.
 */
export function showDialog({
  title,
  content,
  buttons = ['Close'],
}: Dialog): Promise<string> {
  const dialog = element(
    'dialog',
    { className: 'system', ariaLabel: title, lang: 'en' },
    element('h2', {}, title),
    ...content,
    element(
      'form',
      { method: 'dialog' },
      ...buttons.map(value => element('button', { value }, value)),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
