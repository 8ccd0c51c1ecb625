import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Name } from '../services/api';
import { toast } from '../services/toast';

import { Button } from './controls';
import type { ButtonProps } from './controls';
import { Dialog } from './Dialog';
import { RouteForm } from './RouteForm';
import type { RouteFormProps } from './RouteForm';

interface ActionProps<N extends Name>
  extends RouteFormProps<N>, Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  title?: string;
  wide?: boolean;
}

/** A button that opens a route's form in a dialog. */
export function Action<N extends Name>({
  label,
  variant,
  disabled,
  title = label,
  wide,
  onDone,
  ...form
}: ActionProps<N>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const typed = useRef(false);

  function show(): void {
    typed.current = false;
    setOpen(true);
  }

  function abandon(): void {
    if (typed.current && !confirm(t('common.discard'))) return;
    toast.withdrawRetry();
    setOpen(false);
  }

  return (
    <>
      <Button label={label} variant={variant} disabled={disabled} onClick={show} />
      {open && (
        <Dialog title={title} wide={wide} onClose={abandon}>
          <div onInput={() => (typed.current = true)}>
            <RouteForm<N>
              submitLabel={label}
              {...form}
              onDone={(result) => {
                setOpen(false);
                return onDone?.(result);
              }}
            />
          </div>
        </Dialog>
      )}
    </>
  );
}
