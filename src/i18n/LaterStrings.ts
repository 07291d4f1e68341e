/** Adds the later screens' strings when their chunk loads. */

import * as en from './en/Later';
import { i18n } from './I18n';
import * as ko from './ko/Later';

i18n.addResourceBundle('en', 'translation', en).addResourceBundle('ko', 'translation', ko);
