import { LANGUAGES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Page, PagedTable, SelectField, TextField, usePaged, When } from '../kit';

import { BodyField } from './social/BodyField';
import { PostStatus, Rulings } from './social/PostReview';

function ArticleFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="title" label={t('social.title')} />
      <SelectField
        nullable
        name="language"
        label={t('social.articles.language')}
        hint={t('social.articles.languageHint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`social.languages.${value}`) }))}
      />
      <BodyField name="bodyHtml" label={t('social.articles.body')} />
    </>
  );
}

export function Articles(): ReactNode {
  const { t } = useTranslation();
  const articles = usePaged('reviewPosts', { query: { view: 'article' } });

  return (
    <Page
      name="articles"
      action={
        <Action
          wide
          route="publishArticle"
          variant="filled"
          label={t('social.articles.write')}
          submitLabel={t('social.articles.publish')}>
          <ArticleFields />
        </Action>
      }>
      <PagedTable
        query={articles}
        empty={t('social.articles.empty')}
        columns={[
          { title: t('social.title'), cell: ({ title }) => title },
          {
            title: t('social.articles.language'),
            cell: ({ language }) =>
              language ? t(`social.languages.${language}`) : t('common.all'),
          },
          { title: t('common.date'), cell: ({ createdAt }) => <When value={createdAt} /> },
          { title: t('common.status'), cell: (article) => <PostStatus post={article} /> },
        ]}
        actions={(article) => (
          <>
            <Action
              wide
              route="reviseArticle"
              params={{ id: article.id }}
              initial={{
                title: article.title,
                language: article.language,
                bodyHtml: article.bodyHtml,
              }}
              label={t('common.edit')}
              submitLabel={t('common.save')}>
              <ArticleFields />
            </Action>
            <Rulings post={article} />
          </>
        )}
      />
    </Page>
  );
}
