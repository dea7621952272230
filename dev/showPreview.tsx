import { createRoot } from 'react-dom/client';
import type { SqlDriver } from '@/services/database/driver';
import { createServices } from './browser/services';
import { Preview } from './Preview';

export function showPreview(root: HTMLElement, driver: SqlDriver): void {
  createRoot(root).render(<Preview services={createServices(driver)} />);
}
