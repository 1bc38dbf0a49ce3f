import {Text} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';

const pageId = 'privacyPage';

const SECTIONS = [
  'promise',
  'guest',
  'stored',
  'journal',
  'ai',
  'church',
  'leaving',
];

export default function PrivacyPage() {
  const {t} = useStrings();
  return (
    <Page testID={pageId}>
      {SECTIONS.map((section) => (
        <SurfaceCard key={section}>
          <Text aria-level={2} role="heading" variant="titleMedium">
            {t(`${pageId}.${section}.title`)}
          </Text>
          <Text variant="bodyLarge">{t(`${pageId}.${section}.text`)}</Text>
        </SurfaceCard>
      ))}
    </Page>
  );
}
