import {LOCALES, LOCALE_NAMES} from '../../logic/localization/locales';
import useStrings from '../hooks/useStrings';
import SurfaceCard from '../layout/SurfaceCard';
import ChoiceRow from '../rows/ChoiceRow';

export default function LanguageChoices(props) {
  const {onChoose} = props;
  const {locale: present} = useStrings();
  return (
    <SurfaceCard flush>
      {LOCALES.map((locale) => (
        <ChoiceRow
          chosen={locale === present}
          key={locale}
          lang={locale}
          onPress={() => onChoose(locale)}
          title={LOCALE_NAMES[locale]}
        />
      ))}
    </SurfaceCard>
  );
}
