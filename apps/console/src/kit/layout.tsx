import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsoleText } from '../wording';

export type PageName = keyof ConsoleText['frame']['pages'];
export type Tone = 'subtle' | 'brand' | 'gain' | 'owed' | 'late';

interface Headed {
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

function Heading({ hint, action, children }: Headed): ReactNode {
  return (
    <div>
      <div className="row spread">
        {children}
        <div className="row">{action}</div>
      </div>
      {hint && <p className="subtle">{hint}</p>}
    </div>
  );
}

export function Page({ name, children, ...heading }: Headed & { name: PageName }): ReactNode {
  const { t } = useTranslation();
  const title = t(`frame.pages.${name}`);
  return (
    <main>
      <title>{`${title} · ${t('frame.title')}`}</title>
      <Heading {...heading}>
        <h1>{title}</h1>
      </Heading>
      {children}
    </main>
  );
}

export function Card({ title, children, ...heading }: Headed & { title?: string }): ReactNode {
  return (
    <section className="card stack" aria-label={title}>
      {title && (
        <Heading {...heading}>
          <h2>{title}</h2>
        </Heading>
      )}
      {children}
    </section>
  );
}

export function Note({
  tone = 'brand',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactNode {
  return <div className={`note ${tone}`}>{children}</div>;
}

export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <dl className="facts">{children}</dl>;
}

export function Fact({
  label,
  hint,
  children,
}: Omit<Headed, 'action'> & { label: string }): ReactNode {
  return (
    <div>
      <dt>
        {label}
        {hint && <small>{hint}</small>}
      </dt>
      <dd>{children ?? '—'}</dd>
    </div>
  );
}
