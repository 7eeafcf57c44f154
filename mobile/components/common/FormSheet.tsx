import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useCloseGuard } from './use-leave-guard';

interface Props {
  title: string;
  submitLabel: string;
  onSubmit: () => unknown;
  onClose: () => void;
  /** Closing then asks first. */
  isDirty?: boolean;
  children: ReactNode;
}

/** A short form in a sheet, with its one button kept above the keyboard. */
export function FormSheet({ title, submitLabel, onSubmit, onClose, isDirty = false, children }: Props) {
  const { requestClose, closeDialog } = useCloseGuard(isDirty, onClose);
  return (
    <>
      <Sheet title={title} onClose={requestClose} footer={<Button label={submitLabel} onPress={onSubmit} />}>
        {children}
      </Sheet>
      {closeDialog}
    </>
  );
}
