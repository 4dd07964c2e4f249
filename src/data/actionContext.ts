import type { Services } from '~/services/services';
import type { Stores } from '~/store/stores';

import type { Localization } from './localization';

export type ActionContext = { services: Services; stores: Stores; localization: Localization };
