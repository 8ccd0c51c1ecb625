import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Card, Loaded, NumberField, useRead, Won } from '../../kit';

export function ExposureLimit(): ReactNode {
  const { t } = useTranslation();
  const exposure = useRead('getExposureLimit');
  const title = t('stages.exposure.title');
  return (
    <Card title={title} hint={t('stages.exposure.hint')}>
      <Loaded query={exposure}>
        {({ limit }) => (
          <div className="row spread">
            {limit === null ? t('stages.exposure.none') : <Won value={limit} />}
            <Action
              route="setExposureLimit"
              initial={{ limit }}
              label={t('stages.exposure.change')}
              submitLabel={t('common.save')}>
              <NumberField nullable name="limit" label={title} hint={t('stages.exposure.blank')} />
            </Action>
          </div>
        )}
      </Loaded>
    </Card>
  );
}
