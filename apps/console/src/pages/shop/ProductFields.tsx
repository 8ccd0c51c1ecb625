import { groupDigits, parseWon } from '@group-savings/core';
import type { Collection, Product } from '@group-savings/core';
import { MAX_PRODUCT_PICTURES } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckField, Field, NumberField, PicturesField, SelectField, TextField } from '../../kit';

function readDifference(typed: string): number | string {
  const [, sign = '', figure = ''] = /^([+\-−–]?)(.*)/.exec(typed.normalize('NFKC').trim()) ?? [];
  const size = parseWon(figure);
  if (size === null) return typed;
  return sign === '' || sign === '+' ? size : -size;
}

function OptionsField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ options?: string[] }, 'options'>({
    name: 'options',
  });
  // An error may belong to one line, and shows under the whole field.
  const faultyLine = Array.isArray(fieldState.error) && fieldState.error.findIndex(Boolean);
  return (
    <Field
      optional
      name={faultyLine === false ? 'options' : `options.${faultyLine}`}
      label={t('shop.products.options')}
      hint={t('shop.products.optionsHint')}>
      {(control) => (
        <textarea
          rows={3}
          defaultValue={field.value?.join('\n')}
          onChange={({ target }) => field.onChange(target.value.match(/\S.*/g) ?? [])}
          {...control}
        />
      )}
    </Field>
  );
}

interface Props {
  /** Left out for a new one. */
  product?: Product;
  collections: Collection[];
}

export function ProductFields({ product, collections }: Props): ReactNode {
  const { t } = useTranslation();
  const choices = collections.map(({ id, date, title }) => ({
    value: id,
    label: `${date} ${title}`,
  }));
  const current = product?.collectionId;
  if (current && !collections.some(({ id }) => id === current)) {
    choices.push({ value: current, label: t('shop.products.earlierCollection') });
  }
  return (
    <>
      <TextField name="name" label={t('common.name')} />
      <div className="columns">
        <NumberField name="price" label={t('shop.products.price')} />
        <NumberField
          nullable
          name="listPrice"
          label={t('shop.products.listPrice')}
          hint={t('shop.products.listPriceHint')}
        />
        {product ? (
          <TextField
            optional
            name="stockChange"
            label={t('shop.products.stockChange')}
            hint={t('shop.products.stockChangeHint', { stock: groupDigits(product.stock) })}
            read={readDifference}
          />
        ) : (
          <NumberField name="stock" label={t('shop.products.stock')} />
        )}
      </div>
      <div className="columns">
        <TextField name="description" rows={3} label={t('shop.products.description')} />
        <OptionsField />
      </div>
      <PicturesField
        name="images"
        max={MAX_PRODUCT_PICTURES}
        label={t('shop.products.pictures')}
        hint={t('shop.products.picturesHint')}
      />
      <SelectField
        nullable
        name="collectionId"
        label={t('shop.products.collection')}
        options={choices}
      />
      <div className="columns">
        <CheckField name="memberOnly" label={t('shop.products.memberOnly')} />
        <CheckField name="onSale" label={t('shop.products.onSale')} />
      </div>
    </>
  );
}
