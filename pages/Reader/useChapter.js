import {useCallback} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {selectInstalled} from '../../data/store/downloads';
import {loadChapter, selectLoadedChapter} from '../../data/store/scripture';

export default function useChapter(place) {
  const {translationId, book, chapter} = place;
  const dispatch = useDispatch();
  const store = useStore();
  const fileHash = useSelector(
    (state) => selectInstalled(state)[translationId]?.sha256,
  );

  const {data, error, latest, reload} = useLoad(
    useCallback(
      async () => ({
        translationId,
        fileHash,
        text: await dispatch(loadChapter({translationId, book, chapter})),
      }),
      [dispatch, translationId, book, chapter, fileHash],
    ),
  );
  // The page stays put while a download that has just landed is opened.
  const stillShown =
    !error &&
    latest?.translationId === translationId &&
    latest.text.book === book &&
    latest.text.chapter === chapter;
  const text =
    data?.text ??
    selectLoadedChapter(store.getState(), place) ??
    (stillShown ? latest.text : undefined);

  return {text, error, reload};
}
