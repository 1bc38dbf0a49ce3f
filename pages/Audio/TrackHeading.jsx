import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import {selectLoaded} from '../../data/store/audio/playback';
import {chapterTitle} from '../../logic/audio/playback';
import {findTranslation} from '../../logic/bible/translations';
import {SPACING} from '../../styles/metrics';
import {scriptureFont} from '../../styles/theme';

export default function TrackHeading(props) {
  const {track} = props;
  const {colors} = useTheme();
  const {t} = useStrings();
  const loaded = useSelector(selectLoaded);
  const {locale, name} = findTranslation(track.translationId);
  const notes = loaded && [
    t(loaded.synthetic ? 'audioPage.synthetic' : 'audioPage.recording'),
    t(loaded.isStored ? 'audioPage.fromDevice' : 'audioPage.streaming'),
  ];

  return (
    <View style={styles.heading}>
      <View style={[styles.emblem, {backgroundColor: colors.tint}]}>
        <Glyph name="book-open-page-variant-outline" size={48} />
      </View>
      <Text
        aria-level={2}
        lang={locale}
        role="heading"
        style={[scriptureFont(locale, 24), styles.centred]}>
        {chapterTitle(track)}
      </Text>
      <Text lang={locale} style={styles.centred} variant="bodyLarge">
        {name}
      </Text>
      <Caption style={styles.centred}>{notes?.join(' · ') ?? '\u00a0'}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {maxWidth: '100%', textAlign: 'center'},
  emblem: {borderRadius: 48, marginBottom: SPACING / 2, padding: SPACING * 2},
  heading: {alignItems: 'center', gap: 2, paddingTop: SPACING},
});
