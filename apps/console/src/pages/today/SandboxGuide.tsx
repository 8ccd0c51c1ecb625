import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../kit';
import { ClockJumps } from '../sandbox/ClockJumps';

const STEPS = [
  { step: 'approve', address: '#/stages?status=pending_review' },
  { step: 'fill', address: '#/stages?status=recruiting' },
  { step: 'move', address: '#/sandbox' },
] as const;

export function SandboxGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      title={t('today.guide.title')}
      action={
        <a href="/app/" target="_blank">
          {t('today.guide.openApp')}
        </a>
      }>
      <ol className="columns steps">
        {STEPS.map(({ step, address }) => (
          <li key={step}>
            <a href={address}>{t(`today.guide.${step}`)}</a>
            <small>{t(`today.guide.${step}Hint`)}</small>
          </li>
        ))}
      </ol>
      <ClockJumps />
    </Card>
  );
}
