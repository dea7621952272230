import { requestReview } from 'react-native-rate-app';
import type { StoreReview } from '@/services';

export const review: StoreReview = {
  async request() {
    await requestReview();
  },
};
