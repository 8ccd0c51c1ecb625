import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Toast } from '../kit';
import { chooseLanguage, useLanguage } from '../services/language';
import { useSession } from '../services/session';

import { Desk } from './Desk';
import { OperatorMenu } from './OperatorMenu';
import { SignIn } from './SignIn';

export function Console(): ReactNode {
  const { t } = useTranslation();
  const signedIn = useSession(({ tokens }) => tokens !== null);
  const other = useLanguage() === 'ko' ? 'en' : 'ko';
  return (
    <>
      <header className="masthead">
        <strong>{t('frame.title')}</strong>
        {signedIn && <OperatorMenu />}
        <Button
          variant="text"
          lang={other}
          label={{ en: 'English', ko: '한국어' }[other]}
          onClick={() => chooseLanguage(other)}
        />
      </header>
      {signedIn ? <Desk /> : <SignIn />}
      <Toast />
    </>
  );
}
