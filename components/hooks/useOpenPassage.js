import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {selectDefaultTranslationId} from '../../data/store/settings';
import {fromKjv} from '../../logic/bible/numbering';
import {placeOfRange} from '../../logic/bible/places';

/** Opens a KJV range in the reader, above the present screen. */
export default function useOpenPassage() {
  const navigation = useNavigation();
  const defaultId = useSelector(selectDefaultTranslationId);
  return useCallback(
    (range, translationId = defaultId) => {
      const place = placeOfRange(translationId, fromKjv(translationId, range));
      navigation.dispatch(StackActions.push('Passage', place));
    },
    [navigation, defaultId],
  );
}
