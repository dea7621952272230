import { createRoot } from 'react-dom/client';
import { createServices } from './browser/services';
import { Preview } from './Preview';

const LOCK = 'fernfold';

const services = createServices();
const root = createRoot(document.getElementById('root')!);

/** Never settles, so that the lock is held until the page closes. */
function run(): Promise<never> {
  root.render(<Preview services={services} />);
  return new Promise(() => {});
}

function waitForOtherTab() {
  root.render(
    <main className="system elsewhere">
      <h1>Fernfold is open in another tab</h1>
      <p>Carry on there, or close that tab and the app will open here.</p>
    </main>,
  );
  return navigator.locks.request(LOCK, run);
}

// Each tab has the database in memory, so two would overwrite each other's saves.
navigator.locks.request(LOCK, { ifAvailable: true }, lock =>
  lock ? run() : waitForOtherTab(),
);
