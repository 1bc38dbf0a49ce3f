import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import TranslationPopup from '../../components/bibles/TranslationPopup';
import UnavailableNotice from '../../components/bibles/UnavailableNotice';
import {pageContent} from '../../components/layout/Page';
import LoadingState from '../../components/states/LoadingState';
import {placeSeen} from '../../data/store/reading';
import {nextChapter, previousChapter} from '../../logic/bible/books';
import {chapterKey, placePath, samePlaceIn} from '../../logic/bible/places';
import ChapterBar from './ChapterBar';
import ChapterView from './ChapterView';
import ReaderHeader from './ReaderHeader';
import SwipeArea from './SwipeArea';
import TextSettingsPopup from './TextSettingsPopup';
import useChapter from './useChapter';

const pageId = 'readerPage';

export default function ReaderView(props) {
  const {host, onBack, onMove, place, pointsToVerse} = props;
  const {translationId, book, chapter, verse} = place;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {colors} = useTheme();
  const [popup, setPopup] = useState(null);
  const {text, error, reload} = useChapter(place);

  const inView = useRef(place);
  const showVerse = useCallback(
    (topVerse) => {
      inView.current = {translationId, book, chapter, verse: topVerse};
      dispatch(placeSeen(inView.current));
    },
    [dispatch, translationId, book, chapter],
  );
  useEffect(() => {
    inView.current = {translationId, book, chapter, verse};
  }, [translationId, book, chapter, verse]);
  useEffect(() => {
    if (isFocused && text) {
      dispatch(placeSeen(inView.current));
    }
  }, [dispatch, isFocused, text, verse]);

  const turnTo = (neighbour) =>
    neighbour && (() => onMove({translationId, ...neighbour}));
  const turns = {
    onNext: turnTo(nextChapter(place)),
    onPrevious: turnTo(previousChapter(place)),
  };
  const switchTo = (id) => onMove(samePlaceIn(id, inView.current));
  const closePopup = () => setPopup(null);

  return (
    <View style={[styles.fill, {backgroundColor: colors.card}]} testID={pageId}>
      <ReaderHeader
        onBack={onBack}
        onBooks={() =>
          navigation.navigate('Books', {host, translationId, book, chapter})
        }
        onSearch={() => navigation.push('Search', {translationId})}
        onTextSettings={() => setPopup('text')}
        onTranslations={() => setPopup('translations')}
        place={place}
      />
      <SwipeArea {...turns}>
        {text && (
          <ChapterView
            key={placePath(place)}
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
      <ChapterBar {...turns} atScreenEdge={host !== 'tab'} place={place} />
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

const styles = StyleSheet.create({
  fill: {flex: 1},
});
