import { useOverlay } from '../components/overlay/useOverlay';
import { PaymentSheet, type PaymentOptions } from './PaymentSheet';

/**
 * Records a payment, or edits one. Resolves with true as soon as it is saved. The next
 * steps are then offered over whatever screen is showing, so the caller may navigate.
 */
export function usePaymentSheet(): (
  options: PaymentOptions,
) => Promise<boolean> {
  const { present } = useOverlay();
  return async options =>
    !!(await present<boolean>(close => (
      <PaymentSheet {...options} onClose={close} />
    )));
}
