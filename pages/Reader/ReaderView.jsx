import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import TranslationPopup from '../../components/bibles/TranslationPopup';
import UnavailableNotice from '../../components/bibles/UnavailableNotice';
import useAfterPaint from '../../components/hooks/useAfterPaint';
import {pageContent} from '../../components/layout/Page';
import LoadingState from '../../components/states/LoadingState';
import {placeSeen} from '../../data/store/reading';
import {nextChapter, previousChapter} from '../../logic/bible/books';
import {chapterKey, samePlaceIn} from '../../logic/bible/places';
import ChapterBar from './ChapterBar';
import ChapterPages from './ChapterPages';
import ReaderHeader from './ReaderHeader';
import SwipeArea from './SwipeArea';
import TextSettingsPopup from './TextSettingsPopup';
import useChapter from './useChapter';

const pageId = 'readerPage';

/** A handler that stays the same between chapters, or null at the Bible's end. */
function useTurn(translationId, neighbour, onMove) {
  const turn = useLatestCallback(() => onMove({translationId, ...neighbour}));
  return neighbour && turn;
}

function ReaderView(props) {
  const {host, onBack, onMove, place, pointsToVerse} = props;
  const {translationId, book, chapter, verse} = place;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {colors} = useTheme();
  const [popup, setPopup] = useState(null);
  const {text, error, reload} = useChapter(place);

  const inView = useRef(place);
  const showVerse = useLatestCallback((topVerse) => {
    inView.current = {translationId, book, chapter, verse: topVerse};
    dispatch(placeSeen(inView.current));
  });
  useEffect(() => {
    inView.current = {translationId, book, chapter, verse};
  }, [translationId, book, chapter, verse]);
  useAfterPaint(
    useCallback(() => {
      if (isFocused && text && place) {
        dispatch(placeSeen(inView.current));
      }
    }, [dispatch, isFocused, text, place]),
  );

  const turns = {
    onNext: useTurn(translationId, nextChapter(place), onMove),
    onPrevious: useTurn(translationId, previousChapter(place), onMove),
  };
  // The bar can wait for the text.
  const barPlace = useDeferredValue(place);
  const openBooks = useLatestCallback(() =>
    navigation.navigate('Books', {host, translationId, book, chapter}),
  );
  const openSearch = useLatestCallback(() =>
    navigation.push('Search', {translationId}),
  );
  const switchTo = (id) => onMove(samePlaceIn(id, inView.current));
  const closePopup = () => setPopup(null);

  return (
    <View style={[styles.fill, {backgroundColor: colors.card}]} testID={pageId}>
      <ReaderHeader
        onBack={onBack}
        onBooks={openBooks}
        onPopup={setPopup}
        onSearch={openSearch}
        place={place}
      />
      <SwipeArea {...turns}>
        {text && (
          <ChapterPages
            isCovered={!isFocused}
            onTopVerse={showVerse}
            place={place}
            pointsToVerse={pointsToVerse}
            text={text}
          />
        )}
        {!text && (
          <ScrollView
            contentContainerStyle={pageContent}
            key={chapterKey(place)}>
            {error ? (
              <UnavailableNotice
                error={error}
                onChoose={switchTo}
                onRetry={reload}
                translationId={translationId}
              />
            ) : (
              <LoadingState />
            )}
          </ScrollView>
        )}
      </SwipeArea>
      <ChapterBar {...turns} atScreenEdge={host !== 'tab'} place={barPlace} />
      <TranslationPopup
        chosenId={translationId}
        onChoose={switchTo}
        onClose={closePopup}
        visible={popup === 'translations'}
      />
      <TextSettingsPopup
        onClose={closePopup}
        onSwitch={switchTo}
        translationId={translationId}
        visible={popup === 'text'}
      />
    </View>
  );
}

export default memo(ReaderView);

const styles = StyleSheet.create({
  fill: {flex: 1},
});
