import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import PassageText from '../../components/bibles/PassageText';
import IconAction from '../../components/buttons/IconAction';
import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import {selectInstalled} from '../../data/store/downloads';
import {selectDefaultTranslationId} from '../../data/store/settings';
import {findTranslation} from '../../logic/bible/translations';
import {localMoment} from '../../logic/localization/formats';
import {SPACING} from '../../styles/metrics';

const ICONS = {highlight: 'marker', bookmark: 'bookmark', note: 'note-text'};

export default function MarkCard(props) {
  const {group, onRemove} = props;
  const {color, id, kind, noteText, range, updatedAt, verseRef} = group;
  const navigation = useNavigation();
  const openPassage = useOpenPassage();
  const labelOf = useReferenceLabel();
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  // Shown in the Bible that it was made in, if that is at hand offline.
  const translationId = useSelector((state) =>
    selectInstalled(state)[group.translationId]
      ? group.translationId
      : selectDefaultTranslationId(state),
  );
  const name = labelOf(range, translationId);
  const {shortName} = findTranslation(translationId);

  return (
    <SurfaceCard flush testID="marksPage.mark">
      <ListRow
        action={
          <>
            {kind === 'note' && (
              <IconAction
                icon="pencil-outline"
                label={t('marksPage.edit', {name})}
                onPress={() =>
                  navigation.navigate('Note', {id, translationId, verseRef})
                }
              />
            )}
            <IconAction
              icon="delete-outline"
              label={t('marksPage.remove', {name})}
              onPress={() => onRemove(group)}
            />
          </>
        }
        detail={`${shortName} · ${localMoment(updatedAt, locale).format('ll')}`}
        icon={ICONS[kind]}
        onPress={() => openPassage(range, translationId)}
        title={name}
      />
      <View style={styles.body}>
        <PassageText
          numberOfLines={4}
          range={range}
          size={16}
          style={
            color && [
              styles.tinted,
              {backgroundColor: colors.highlights[color]},
            ]
          }
          translationId={translationId}
        />
        {noteText ? (
          <Text numberOfLines={6} variant="bodyLarge">
            {noteText}
          </Text>
        ) : null}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING, padding: SPACING * 1.5, paddingTop: 0},
  tinted: {borderRadius: SPACING / 2, paddingHorizontal: SPACING / 2},
});
