import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SheetPopup from '../../components/popups/SheetPopup';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {selectSettings} from '../../data/store/settings';
import {nearestVerse, versesNumbered} from '../../logic/bible/selection';
import {findTranslation} from '../../logic/bible/translations';
import {SPACING, column} from '../../styles/metrics';
import ChapterHeading from './ChapterHeading';
import ChapterText from './text/ChapterText';
import useChapterMarks from './useChapterMarks';
import usePointedVerses from './usePointedVerses';
import useVerseScroll from './useVerseScroll';
import VerseActionsPopup from './VerseActionsPopup';

const pageId = 'readerPage';

/** One opened chapter: its text, the reader's marks and the verse actions. */
function ChapterView(props) {
  const {drawsWhole, onTopVerse, place, pointsToVerse, text} = props;
  const {attribution, locale} = findTranslation(place.translationId);
  const {t} = useStrings();
  const {textScale} = useSelector(selectSettings);
  const [selected, setSelected] = useState([]);
  const [tapped, setTapped] = useState();
  const [footnote, setFootnote] = useState({open: false});
  const [sheetHeight, setSheetHeight] = useState(0);

  const firstVerse =
    place.verse && nearestVerse(text.verses, place.verse).verse;
  const asked = useMemo(
    () =>
      pointsToVerse && place.verse
        ? versesNumbered(text.verses, place.verse, place.endVerse)
        : null,
    [pointsToVerse, place, text],
  );
  const pointed = usePointedVerses(asked);
  const {marks, marksOfVerses} = useChapterMarks(place, text.verses);
  const {anchorFor, contentRef, reveal, scrollProps} = useVerseScroll({
    firstVerse,
    onTopVerse,
    textScale,
  });

  const toggleVerse = useCallback((verse) => {
    setSelected((before) =>
      before.includes(verse)
        ? before.filter((other) => other !== verse)
        : [...before, verse],
    );
    setTapped(verse);
  }, []);
  // A chapter's last verses can rise only once the sheet's room is under them.
  const isTappedSelected = selected.includes(tapped);
  useEffect(() => {
    if (isTappedSelected && sheetHeight > 0) {
      reveal(tapped, sheetHeight);
    }
  }, [isTappedSelected, reveal, sheetHeight, tapped]);
  const showFootnote = useCallback(
    (note) => setFootnote({open: true, note}),
    [],
  );
  const lookOf = (verse) => ({
    ...marksOfVerses.get(verse),
    pointed: pointed.includes(verse),
    selected: selected.includes(verse),
  });

  const missingKey = text.omitted.includes(place.verse) ? 'omitted' : 'noVerse';
  return (
    <>
      {asked?.length === 0 && (
        <View style={styles.notice}>
          <NoticeBanner
            message={t(`${pageId}.${missingKey}`, {verse: place.verse})}
          />
        </View>
      )}
      <ScrollView {...scrollProps} testID={`${pageId}.scroll`}>
        <View collapsable={false} ref={contentRef} style={styles.page}>
          <ChapterHeading place={place} />
          <ChapterText
            anchorFor={anchorFor}
            drawsWhole={drawsWhole}
            firstVerse={firstVerse}
            locale={locale}
            lookOf={lookOf}
            onFootnote={showFootnote}
            onVerse={toggleVerse}
            text={text}
            textScale={textScale}
          />
          <Caption lang={locale} style={styles.credit} variant="bodySmall">
            {attribution}
          </Caption>
          {selected.length > 0 && <View style={{height: sheetHeight}} />}
        </View>
      </ScrollView>
      <VerseActionsPopup
        marks={marks}
        onClose={() => setSelected([])}
        onHeight={setSheetHeight}
        place={place}
        selected={selected}
        text={text}
      />
      <SheetPopup
        onClose={() => setFootnote({...footnote, open: false})}
        title={t(`${pageId}.footnote`)}
        visible={footnote.open}>
        <SerifText locale={locale}>{footnote.note}</SerifText>
      </SheetPopup>
    </>
  );
}

export default memo(ChapterView);

const styles = StyleSheet.create({
  credit: {marginTop: SPACING * 3, textAlign: 'center'},
  notice: {...column, padding: SPACING},
  page: {...column, padding: SPACING * 2},
});
