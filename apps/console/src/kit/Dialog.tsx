import { useLayoutEffect, useRef } from 'react';
import type { ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { toast } from '../services/toast';

import { Button } from './controls';
import { Toast } from './Toast';

interface DialogProps {
  title: string;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

type Handler = (event: SyntheticEvent<HTMLDialogElement>) => void;

/** React also hands a dialog the events of its file inputs and of dialogs opened from it. */
function ownEvent(handle: Handler): Handler {
  return (event) => event.target === event.currentTarget && handle(event);
}

/** Open for as long as it is mounted. */
export function Dialog({ title, wide, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const element = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = element.current;
    toast.hide();
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('input, select, textarea')?.focus();
    // Closing gives the focus back to the button that opened it.
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={element}
      className={wide ? 'wide' : undefined}
      aria-label={title}
      onCancel={ownEvent((event) => {
        event.preventDefault();
        onClose();
      })}
      // A second Escape closes it even when the operator chose to keep their text.
      onClose={ownEvent(({ currentTarget }) => currentTarget.showModal())}>
      <div className="stack">
        <div className="row spread">
          <h2>{title}</h2>
          <Button variant="text" label={t('common.close')} onClick={onClose} />
        </div>
        {children}
        <Toast />
      </div>
    </dialog>,
    document.body
  );
}
