import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {selectSettings} from '../../data/store/settings';
import {fromKjv} from '../../logic/bible/numbering';
import {formatReference} from '../../logic/references/format';

/** Names a KJV range in the reader's language and a translation's numbers. */
export default function useReferenceLabel() {
  const {defaultTranslationId, uiLanguage} = useSelector(selectSettings);
  return useCallback(
    (range, translationId = defaultTranslationId) =>
      formatReference([fromKjv(translationId, range)], uiLanguage),
    [defaultTranslationId, uiLanguage],
  );
}
