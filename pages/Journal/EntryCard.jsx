import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import WrapRow from '../../components/layout/WrapRow';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import SerifText from '../../components/text/SerifText';
import {localMoment} from '../../logic/localization/formats';

const PREVIEW_LENGTH = 400;
const ICONS = {
  prayer: 'hands-pray',
  reflection: 'lightbulb-outline',
  gratitude: 'heart-outline',
};

function EntryCard(props) {
  const {entry, isDraft} = props;
  const {answered, body, createdAt, id, kind, title} = entry;
  const navigation = useNavigation();
  const {t, locale} = useStrings();
  const preview = body.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
  const isAnswered = kind === 'prayer' && answered;
  const details = [
    t(`journalPage.kinds.${kind}`),
    isAnswered && t('entryPage.answered'),
    !isDraft && localMoment(new Date(createdAt), locale).format('LT'),
  ];

  return (
    <SurfaceCard
      onPress={() => navigation.navigate('JournalEntry', {id})}
      testID={`journalPage.${isDraft ? 'draft' : 'entry'}`}>
      <WrapRow>
        <Glyph name={isAnswered ? 'check-circle' : ICONS[kind]} size={18} />
        <Caption style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Caption>
      </WrapRow>
      {title !== '' && (
        <Text numberOfLines={2} style={styles.title} variant="titleMedium">
          {title}
        </Text>
      )}
      {preview !== '' && (
        <SerifText locale={locale} numberOfLines={3} size={16}>
          {preview}
        </SerifText>
      )}
    </SurfaceCard>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  details: {flex: 1},
  title: {fontWeight: '700'},
});
