import { FAQ_TOPICS, LANGUAGES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  Page,
  PagedTable,
  SelectField,
  TextField,
  useLanguage,
  usePaged,
  useSearch,
} from '../kit';

function FaqFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        name="topic"
        label={t('social.faq.topic')}
        options={FAQ_TOPICS.map((value) => ({ value, label: t(`social.faq.topics.${value}`) }))}
      />
      <div className="columns">
        {LANGUAGES.map((code) => {
          const language = t(`social.languages.${code}`);
          return (
            <div key={code} className="stack">
              <TextField
                name={`question.${code}`}
                label={t('social.faq.questionIn', { language })}
              />
              <TextField
                rows={8}
                name={`answer.${code}`}
                label={t('social.faq.answerIn', { language })}
              />
            </div>
          );
        })}
      </div>
    </>
  );
}

export function Faq(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, searchBox] = useSearch(t('social.faq.search'));
  const entries = usePaged('listFaq', { query: { search } });

  return (
    <Page
      name="faq"
      action={
        <Action wide route="addFaqEntry" variant="filled" label={t('social.faq.add')}>
          <FaqFields />
        </Action>
      }>
      {searchBox}
      <PagedTable
        query={entries}
        empty={t('social.faq.empty')}
        columns={[
          { title: t('social.faq.topic'), cell: ({ topic }) => t(`social.faq.topics.${topic}`) },
          {
            title: t('social.faq.question'),
            cell: ({ question, answer }) => (
              <>
                {question[language]}
                <small>{answer[language]}</small>
              </>
            ),
          },
        ]}
        actions={({ id, ...entry }) => (
          <>
            <Action
              wide
              route="reviseFaqEntry"
              params={{ id }}
              initial={entry}
              label={t('common.edit')}
              submitLabel={t('common.save')}>
              <FaqFields />
            </Action>
            <Action
              route="removeFaqEntry"
              params={{ id }}
              variant="danger"
              label={t('common.delete')}>
              <p>{entry.question[language]}</p>
            </Action>
          </>
        )}
      />
    </Page>
  );
}
