import { failureWording } from '@group-savings/core/client';

import { i18n } from '@/locales';

export { ApiFailure } from '@group-savings/core/client';

export const { failureText, hintText } = failureWording((key, replace) => i18n.t(key, { replace }));
