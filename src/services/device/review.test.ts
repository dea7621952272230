import {
  nativeError,
  PLATFORMS,
  startRuntime,
} from '../../../test/doubles/platform';

test.each(PLATFORMS)('%s asks the store, and says when it cannot', async os => {
  const requestReview = jest.fn(async () => true);
  startRuntime(os, { RateApp: { requestReview } });
  const { review } = require('./review');

  await review.request();
  expect(requestReview).toHaveBeenCalledTimes(1);

  requestReview.mockRejectedValue(nativeError('ACTIVITY_NULL', 'No store'));
  await expect(review.request()).rejects.toThrow('No store');
});
