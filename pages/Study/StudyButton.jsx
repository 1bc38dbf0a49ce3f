import {StackActions, useNavigation} from '@react-navigation/native';

import ActionButton from '../../components/buttons/ActionButton';
import TileButton from '../../components/buttons/TileButton';
import useStrings from '../../components/hooks/useStrings';
import {samePlaceIn} from '../../logic/bible/places';

const ICON = 'school-outline';

/** Opens the study of a chapter, or among the verse actions, of a `verse`. */
export default function StudyButton(props) {
  const {onOpen, place, verse} = props;
  const navigation = useNavigation();
  const {t} = useStrings();

  function open() {
    const {translationId} = place;
    // Study chapters are in KJV numbering.
    const target = {...samePlaceIn('kjv', {...place, verse}), translationId};
    delete target.endVerse;
    onOpen?.();
    navigation.dispatch(StackActions.push('Study', target));
  }

  return verse ? (
    <TileButton icon={ICON} label={t('studyPage.title')} onPress={open} />
  ) : (
    <ActionButton
      icon={ICON}
      label={t('studyPage.studyChapter')}
      look="text"
      onPress={open}
    />
  );
}
