import type { court as english } from '@i18n/en/Court';
import type { Translation } from '@i18n/Translation';

export const court: Translation<typeof english> = {};
