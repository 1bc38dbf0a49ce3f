import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Glyph from '../../components/text/Glyph';
import SerifText from '../../components/text/SerifText';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';

export default function PassageCard(props) {
  const {passage, translationId} = props;
  const openPassage = useOpenPassage();
  const labelOf = useReferenceLabel();
  const {colors} = useTheme();
  const {locale, shortName} = findTranslation(translationId);
  const range = fromWire(passage.reference);

  return (
    <SurfaceCard
      onPress={() => openPassage(range, translationId)}
      testID="answerPage.passage">
      <View style={styles.head}>
        <Text style={[styles.name, {color: colors.link}]} variant="titleMedium">
          {`${labelOf(range, translationId)} · ${shortName}`}
        </Text>
        <Glyph name="chevron-right" />
      </View>
      <SerifText locale={locale} numberOfLines={12} size={16}>
        {passage.text}
      </SerifText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  head: {alignItems: 'center', flexDirection: 'row'},
  name: {flex: 1},
});
