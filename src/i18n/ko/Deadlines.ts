import type { deadlines as english } from '@i18n/en/Deadlines';
import type { Translation } from '@i18n/Translation';

export const deadlines: Translation<typeof english> = {};
