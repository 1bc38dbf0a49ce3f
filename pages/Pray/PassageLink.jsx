import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import PassageText from '../../components/bibles/PassageText';
import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import {selectDefaultTranslationId} from '../../data/store/settings';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';
import {SPACING} from '../../styles/metrics';

/** A KJV reference with its words in the reader's Bible. It opens the reader. */
export default function PassageLink(props) {
  const {reference} = props;
  const translationId = useSelector(selectDefaultTranslationId);
  const openPassage = useOpenPassage();
  const labelOf = useReferenceLabel();
  const range = fromWire(reference);

  return (
    <SurfaceCard flush>
      <ListRow
        icon="book-open-variant"
        onPress={() => openPassage(range)}
        testID="passageLink"
        title={`${labelOf(range)} · ${findTranslation(translationId).shortName}`}
      />
      <PassageText
        range={range}
        size={16}
        style={styles.words}
        translationId={translationId}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  words: {padding: SPACING * 1.5, paddingTop: 0},
});
