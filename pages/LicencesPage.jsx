import TranslationList from '../components/bibles/TranslationList';
import useStrings from '../components/hooks/useStrings';
import Page from '../components/layout/Page';
import SurfaceCard from '../components/layout/SurfaceCard';
import ListRow from '../components/rows/ListRow';
import Caption from '../components/text/Caption';
import SectionTitle from '../components/text/SectionTitle';
import {findTranslation} from '../logic/bible/translations';
import {CREDITS} from '../logic/credits';

const pageId = 'licencesPage';

export default function LicencesPage() {
  const {t} = useStrings();

  const describe = ({attribution, editionOf, language, licence}) =>
    [
      licence === 'public-domain' ? t(`${pageId}.publicDomain`) : licence,
      attribution,
      editionOf &&
        t(`${pageId}.${language === 'zh' ? 'otherScript' : 'edition'}`, {
          name: findTranslation(editionOf).name,
        }),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Page testID={pageId}>
      <TranslationList
        renderRow={(translation) => (
          <ListRow
            detail={describe(translation)}
            key={translation.id}
            lang={translation.locale}
            title={translation.name}
          />
        )}
      />
      <SectionTitle>{t(`${pageId}.otherWorks`)}</SectionTitle>
      <SurfaceCard>
        {Object.values(CREDITS).map((credit) => (
          <Caption key={credit} lang="en">
            {credit}
          </Caption>
        ))}
      </SurfaceCard>
      <Caption>{t(`${pageId}.ownWork`)}</Caption>
    </Page>
  );
}
