import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ScriptChips from '../../components/bibles/ScriptChips';
import TranslationPopup from '../../components/bibles/TranslationPopup';
import useStrings from '../../components/hooks/useStrings';
import LanguageChoices from '../../components/inputs/LanguageChoices';
import ThemeChips from '../../components/inputs/ThemeChips';
import SheetPopup from '../../components/popups/SheetPopup';
import ListRow from '../../components/rows/ListRow';
import {
  defaultTranslationChosen,
  scriptChosen,
  selectSettings,
  settingsChanged,
} from '../../data/store/settings';
import {findTranslation} from '../../logic/bible/translations';
import {LOCALE_NAMES} from '../../logic/localization/locales';

const pageId = 'morePage';

export default function ReadingRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {defaultTranslationId, script, theme} = useSelector(selectSettings);
  const {t, locale} = useStrings();
  const [popup, setPopup] = useState(null);

  const close = () => setPopup(null);
  const choose = (action) => {
    close();
    dispatch(action);
  };
  const row = (name) => ({
    onPress: () => setPopup(name),
    title: t(`${pageId}.${name}`),
  });
  const sheet = (name) => ({
    onClose: close,
    title: t(`${pageId}.${name}`),
    visible: popup === name,
  });

  return (
    <>
      <ListRow {...row('language')} detail={LOCALE_NAMES[locale]} icon="web" />
      <ListRow
        {...row('defaultTranslation')}
        detail={findTranslation(defaultTranslationId).name}
        icon="book-open-variant"
      />
      <ListRow
        {...row('script')}
        detail={t(`scripts.${script}`)}
        icon="ideogram-cjk-variant"
      />
      <ListRow
        {...row('theme')}
        detail={t(`themes.${theme}`)}
        icon="theme-light-dark"
      />
      <ListRow
        detail={t('marksPage.contents')}
        icon="marker"
        onPress={() => navigation.navigate('Marks')}
        title={t('marksPage.title')}
      />
      <ListRow
        icon="download-outline"
        onPress={() => navigation.navigate('Downloads')}
        title={t('downloadsPage.title')}
      />
      <SheetPopup {...sheet('language')}>
        <LanguageChoices
          onChoose={(uiLanguage) => choose(settingsChanged({uiLanguage}))}
        />
      </SheetPopup>
      <TranslationPopup
        {...sheet('defaultTranslation')}
        chosenId={defaultTranslationId}
        onChoose={(id) => dispatch(defaultTranslationChosen(id))}
      />
      <SheetPopup {...sheet('script')}>
        <ScriptChips
          onChange={(chosen) => choose(scriptChosen(chosen))}
          value={script}
        />
      </SheetPopup>
      <SheetPopup {...sheet('theme')}>
        <ThemeChips />
      </SheetPopup>
    </>
  );
}
