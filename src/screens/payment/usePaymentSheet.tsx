import { useRef } from 'react';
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
  const open = useRef(false);

  return async options => {
    if (open.current) {
      return false;
    }
    open.current = true;
    const saved = await present<boolean>(close => (
      <PaymentSheet {...options} onClose={close} />
    ));
    open.current = false;
    return saved === true;
  };
}
