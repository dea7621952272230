import type { ReactNode } from 'react';
import { Screen } from '../layout/Screen';
import { DraftNotice, SaveButton, type FormFrameProps } from './FormParts';
import { useLeaveGuard } from './useLeaveGuard';

/** A form as a screen. Put its fields on cards. */
export function FormScreen({
  form,
  saveLabel,
  children,
  ...heading
}: FormFrameProps & { subtitle?: string }): ReactNode {
  useLeaveGuard(form);
  return (
    <Screen {...heading} footer={<SaveButton form={form} label={saveLabel} />}>
      <DraftNotice form={form} />
      {children}
    </Screen>
  );
}
