import { createRoot } from 'react-dom/client';
import { createServices } from './browser/services';
import { Preview } from './Preview';

export function showPreview(root: HTMLElement, database: Worker): void {
  createRoot(root).render(<Preview services={createServices(database)} />);
}
