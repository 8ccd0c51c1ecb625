import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  Badge,
  CheckField,
  NumberField,
  Page,
  PagedTable,
  Points,
  TextField,
  usePaged,
} from '../kit';

export function Vouchers(): ReactNode {
  const { t } = useTranslation();
  const vouchers = usePaged('listAllVouchers');
  const fields = (
    <>
      <TextField name="name" label={t('common.name')} />
      <NumberField name="pointCost" label={t('points.points')} />
      <TextField name="supplierItem" label={t('points.vouchers.supplierItem')} />
      <CheckField name="offered" label={t('points.vouchers.offered')} />
    </>
  );
  return (
    <Page
      name="vouchers"
      action={
        <Action
          route="createVoucher"
          variant="filled"
          initial={{ offered: true }}
          label={t('points.vouchers.add')}>
          {fields}
        </Action>
      }>
      <PagedTable
        query={vouchers}
        empty={t('points.vouchers.none')}
        columns={[
          { title: t('common.name'), cell: ({ name }) => name },
          {
            title: t('points.points'),
            end: true,
            cell: ({ pointCost }) => <Points value={pointCost} />,
          },
          { title: t('points.vouchers.supplierItem'), cell: ({ supplierItem }) => supplierItem },
          {
            title: t('common.status'),
            cell: ({ offered }) => (
              <Badge
                tone={offered ? 'gain' : 'subtle'}
                label={t(`points.vouchers.${offered ? 'offered' : 'withdrawn'}`)}
              />
            ),
          },
        ]}
        actions={({ id, ...voucher }) => (
          <Action
            route="changeVoucher"
            params={{ id }}
            initial={voucher}
            label={t('common.edit')}
            submitLabel={t('common.save')}>
            {fields}
          </Action>
        )}
      />
    </Page>
  );
}
