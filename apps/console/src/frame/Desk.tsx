import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddress } from '../services/address';
import { keepSocketOpen, useRead } from '../services/api';
import { toast } from '../services/toast';

import { menuFor, PAGES } from './menu';

export function Desk(): ReactNode {
  const { t } = useTranslation();
  const wanted = useAddress(({ page }) => page);
  const menu = menuFor(useRead('getService').data?.sandbox ?? wanted === 'sandbox');
  const current = menu.flatMap(({ pages }) => pages).find((page) => page === wanted) ?? 'today';
  const CurrentPage = PAGES[current];

  useEffect(() => keepSocketOpen(), []);
  useEffect(() => {
    scrollTo(0, 0);
    toast.withdrawRetry();
  }, [current]);

  return (
    <div className="desk">
      <nav>
        {menu.map(({ group, pages }) => (
          <div key={group}>
            <small>{t(`frame.groups.${group}`)}</small>
            {pages.map((page) => (
              <a key={page} href={`#/${page}`} aria-current={page === current && 'page'}>
                {t(`frame.pages.${page}`)}
              </a>
            ))}
          </div>
        ))}
      </nav>
      <CurrentPage />
    </div>
  );
}
