import type { ReactNode } from 'react';
import { Sheet } from '../overlay/Sheet';
import { DraftNotice, SaveButton, type FormFrameProps } from './FormParts';

/** A form as a bottom sheet. Closing it asks first if anything was changed. */
export function FormSheet({
  form,
  title,
  saveLabel,
  onClose,
  children,
}: FormFrameProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={async () => (await form.mayLeave()) && onClose()}
      footer={<SaveButton form={form} label={saveLabel} />}
    >
      <DraftNotice form={form} />
      {children}
    </Sheet>
  );
}
