import { logUncaughtErrors } from './uncaughtErrors';

test('an uncaught error is logged, and React Native still gets it', () => {
  const log = { add: jest.fn() };
  const error = new TypeError('x');
  logUncaughtErrors(log);
  expect(() => ErrorUtils.reportFatalError(error)).toThrow(error);
  expect(log.add).toHaveBeenCalledWith('uncaught', error);
});
