import {Fragment, useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {refreshOffers} from '../../data/store/downloads';
import {TRANSLATIONS} from '../../logic/bible/translations';
import {LOCALE_NAMES} from '../../logic/localization/locales';
import useLoad from '../hooks/useLoad';
import useStrings from '../hooks/useStrings';
import SurfaceCard from '../layout/SurfaceCard';
import SectionTitle from '../text/SectionTitle';

const LANGUAGES = [...new Set(TRANSLATIONS.map(({language}) => language))];

/** Every translation, by language, the interface's language first. */
export default function TranslationList(props) {
  const {renderRow} = props;
  const dispatch = useDispatch();
  const {locale} = useStrings();
  // Offline, the sizes last seen stay.
  useLoad(useCallback(() => dispatch(refreshOffers()), [dispatch]));

  const [own] = locale.split('-');
  return [own, ...LANGUAGES.filter((other) => other !== own)].map(
    (language) => (
      <Fragment key={language}>
        <SectionTitle>{LOCALE_NAMES[language] ?? '中文'}</SectionTitle>
        <SurfaceCard flush>
          {TRANSLATIONS.filter((entry) => entry.language === language).map(
            renderRow,
          )}
        </SurfaceCard>
      </Fragment>
    ),
  );
}
