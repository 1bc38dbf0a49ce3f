import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectLocale} from '../../data/store/settings';
import {STRINGS, stringsFor} from '../../logic/localization/strings';

/** The key of the message for an error or its code. */
export function errorKey(error) {
  const code = error?.code ?? error;
  return `errors.${Object.hasOwn(STRINGS.en.errors, code) ? code : 'unknown'}`;
}

export default function useStrings() {
  const locale = useSelector(selectLocale);
  return useMemo(() => ({t: stringsFor(locale), locale}), [locale]);
}
