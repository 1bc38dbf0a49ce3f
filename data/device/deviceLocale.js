import {getLocales} from 'react-native-localize';

import {matchLocale} from '../../logic/localization/locales';

export const deviceLocale = () =>
  getLocales()
    .map(({languageTag}) => matchLocale(languageTag))
    .find(Boolean) ?? 'en';
