import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toast, useToast } from '../services/toast';

import { Button } from './controls';

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const { message } = useToast();
  if (!message) return null;
  const { text, failed, retry } = message;
  return (
    <div className={`toast note ${failed ? 'late' : 'gain'}`}>
      <p role={failed ? 'alert' : 'status'}>{text}</p>
      {retry && <Button variant="text" label={t('common.retry')} onClick={retry} />}
      <Button variant="text" label="×" aria-label={t('common.dismiss')} onClick={toast.hide} />
    </div>
  );
}
