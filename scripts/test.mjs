// Runs Jest, then the browser tests, and adds up what each of them reports.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);

function run({ program, args, count }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'fernfold-'));
  const report = path.join(folder, 'report.json');
  const { status } = spawnSync(
    process.execPath,
    [resolve(program), ...args(report)],
    {
      stdio: 'inherit',
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    },
  );
  const { passed = 0, failed = 0 } = existsSync(report)
    ? count(JSON.parse(readFileSync(report, 'utf8')))
    : {};
  rmSync(folder, { recursive: true });
  // A runner that broke without blaming a test is still a failure.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

const results = [
  {
    program: 'jest/bin/jest',
    args: report => ['--json', `--outputFile=${report}`],
    count: report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  },
  {
    program: '@playwright/test/cli',
    args: () => ['test', '--forbid-only', '--reporter=list,json'],
    count: ({ stats, errors }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky + errors.length,
    }),
  },
].map(run);

const total = key => results.reduce((sum, result) => sum + result[key], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
