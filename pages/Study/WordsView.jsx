import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import {SPACING, column} from '../../styles/metrics';
import StudyCredits from './StudyCredits';
import useChapterText from './useChapterText';
import VerseHeading from './VerseHeading';
import WordPopup from './WordPopup';
import WordRow from './WordRow';

const pageId = 'studyPage';

/** A row for each verse's heading and each word, so that rows stay small. */
function rowsOf(words) {
  const rows = [];
  let heading;
  words.forEach((word, index) => {
    if (word.position === 1) {
      heading = {key: `${word.verse}`, words: []};
      rows.push(heading);
    }
    heading.words.push(word);
    const endsVerse = words[index + 1]?.verse !== word.verse;
    rows.push({key: `${word.verse}.${word.position}`, word, endsVerse});
  });
  return rows;
}

export default function WordsView(props) {
  const {header, isHebrew, study, verse} = props;
  const {t} = useStrings();
  // The list begins at the verse: rows of unknown height can't be jumped over.
  const [firstVerse, setFirstVerse] = useState(verse);
  const [opened, setOpened] = useState(null);
  const textOf = useChapterText(study);
  const allRows = useMemo(() => rowsOf(study.words), [study]);
  const start = allRows.findIndex(({words}) => words?.[0].verse >= firstVerse);
  const rows = useMemo(
    () => allRows.slice(Math.max(start, 0)),
    [allRows, start],
  );

  const openWord = useCallback((word) => setOpened({word, visible: true}), []);
  const drawRow = useCallback(
    ({item}) =>
      item.word ? (
        <WordRow
          endsVerse={item.endsVerse}
          isHebrew={isHebrew}
          onPress={openWord}
          word={item.word}
        />
      ) : (
        <VerseHeading
          isHebrew={isHebrew}
          study={study}
          textOf={textOf}
          words={item.words}
        />
      ),
    [isHebrew, openWord, study, textOf],
  );

  return (
    <>
      <FlatList
        ListFooterComponent={
          <StudyCredits
            credits={study.credits.words}
            note={t(`${pageId}.${isHebrew ? 'hebrewNote' : 'greekNote'}`)}
          />
        }
        ListHeaderComponent={
          <View style={header && styles.header}>
            {header}
            {start > 0 && (
              <ActionButton
                icon="arrow-collapse-up"
                label={t(`${pageId}.fromStart`)}
                look="text"
                onPress={() => setFirstVerse(0)}
              />
            )}
          </View>
        }
        contentContainerStyle={styles.list}
        data={rows}
        key={start}
        maxToRenderPerBatch={4}
        renderItem={drawRow}
        testID={`${pageId}.words`}
        updateCellsBatchingPeriod={16}
        windowSize={5}
      />
      {opened && (
        <WordPopup
          {...opened}
          grammarNotes={study.grammarNotes}
          isHebrew={isHebrew}
          onClose={() => setOpened({...opened, visible: false})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING, paddingBottom: SPACING},
  list: {...column, paddingBottom: SPACING * 2, paddingHorizontal: SPACING},
});
