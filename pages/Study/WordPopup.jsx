import {View} from 'react-native';
import {Text} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import SheetPopup from '../../components/popups/SheetPopup';
import Caption from '../../components/text/Caption';
import {GRAMMAR_JOINER} from '../../logic/api/study';
import OriginalText from './OriginalText';

const pageId = 'studyPage';

/** A word's dictionary entry, and what each part of its grammar means. */
export default function WordPopup(props) {
  const {grammarNotes, isHebrew, onClose, visible, word} = props;
  const {t} = useStrings();
  const entry = [word.lemmaGloss, word.strong && `Strong ${word.strong}`];

  return (
    <SheetPopup onClose={onClose} title={word.gloss} visible={visible}>
      <OriginalText isHebrew={isHebrew} selectable size={30}>
        {word.original}
      </OriginalText>
      <Text variant="bodyLarge">{word.transliteration}</Text>
      {word.lemma !== '' && (
        <View>
          <Caption>{t(`${pageId}.dictionaryForm`)}</Caption>
          <OriginalText isHebrew={isHebrew} selectable size={20}>
            {word.lemma}
          </OriginalText>
          <Text lang="en" variant="bodyLarge">
            {entry.filter(Boolean).join(' · ')}
          </Text>
        </View>
      )}
      {word.grammar ? (
        word.grammar.split(GRAMMAR_JOINER).map((part, index) => (
          <View key={index} lang="en">
            <Text variant="titleSmall">{part}</Text>
            <Caption>{grammarNotes[part]}</Caption>
          </View>
        ))
      ) : (
        <Caption>{t(`${pageId}.noGrammar`)}</Caption>
      )}
    </SheetPopup>
  );
}
