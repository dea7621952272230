import type { ReactElement } from 'react';
import type { PreviewServices } from '../browser/services';
import {
  choices,
  ENDINGS,
  notices,
  useCell,
  type Ending,
} from '../browser/state';
import type { Cell } from '../standIns/cell';
import './panel.css';

interface Props {
  services: PreviewServices;
}

function Toggle({ label, cell }: { label: string; cell: Cell<boolean> }) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={useCell(cell)}
        onChange={({ target }) => cell.set(target.checked)}
      />
    </label>
  );
}

function EndingChoice({ label, cell }: { label: string; cell: Cell<Ending> }) {
  return (
    <label className="row">
      {label}
      <select
        value={useCell(cell)}
        onChange={({ target }) => cell.set(target.value as Ending)}
      >
        {Object.entries(ENDINGS).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function TextSize() {
  const percent = Math.round(useCell(choices.textScale) * 100);
  return (
    <>
      <div className="row">
        <label htmlFor="text-size">Text size</label>
        <span>{percent}%</span>
      </div>
      <input
        id="text-size"
        type="range"
        min={100}
        max={200}
        step={5}
        value={percent}
        onChange={({ target }) =>
          choices.textScale.set(target.valueAsNumber / 100)
        }
      />
    </>
  );
}

function Reminders({ services }: Props) {
  const scheduled = useCell(notices).toSorted((a, b) => a.fireAt - b.fireAt);
  if (scheduled.length === 0) {
    return <p>None scheduled.</p>;
  }
  const time = new Intl.DateTimeFormat(services.shell.region().locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <ul aria-label="Scheduled reminders">
      {scheduled.map(({ id, debtId, fireAt, body }) => (
        <li key={id}>
          <button onClick={() => services.scheduler.tap(debtId)}>
            {time.format(fireAt)} <small>{body}</small>
          </button>
        </li>
      ))}
    </ul>
  );
}

export default function Panel({ services }: Props): ReactElement {
  async function loadSample() {
    const { replaceWithSample } = await import('./replaceWithSample');
    await replaceWithSample(services);
  }

  return (
    <aside className="system panel" aria-label="Preview panel" lang="en">
      <header>
        <h2>Preview</h2>
        <p>These controls stand in for the phone.</p>
      </header>
      <section>
        <Toggle label="Allow the camera" cell={choices.camera} />
        <Toggle label="Allow notifications" cell={choices.notifications} />
        <Toggle label="Fingerprint enrolled" cell={choices.fingerprint} />
        <TextSize />
      </section>
      <section>
        <Toggle label="Fail the next write" cell={choices.failNextWrite} />
        <EndingChoice label="Saving a file" cell={choices.saveDialog} />
        <EndingChoice label="Sharing" cell={choices.shareSheet} />
        <button onClick={loadSample}>Load sample data</button>
      </section>
      <section>
        <h3>Scheduled reminders</h3>
        <Reminders services={services} />
      </section>
    </aside>
  );
}
