import { test as base, expect } from '@playwright/test';

export { expect };
export { choose, openApp } from './openApp';

export const test = base.extend({
  /**
   * Page errors, logged errors and requests to another origin, from every tab. Any that are
   * left at the end fail the test, so one that expects some takes them with `splice(0)`.
   */
  problems: [
    async ({ context, baseURL }, use) => {
      const problems = [];
      const checkAddress = request => {
        const { origin, protocol, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== new URL(baseURL).origin) {
          problems.push(`Request to ${href}`);
        }
      };
      context.on('request', checkAddress);
      context.on('page', page => page.on('websocket', checkAddress));
      context.on('weberror', event =>
        problems.push(event.error().stack || String(event.error())),
      );
      context.on('console', message => {
        if (message.type() === 'error') {
          problems.push(message.text());
        }
      });
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
