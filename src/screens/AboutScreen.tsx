import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/UI/AppText';
import { Icon } from '../components/UI/Icon';
import { ListRow } from '../components/UI/ListRow';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { Section } from '../components/UI/Section';
import { useSourceInfo } from '../hooks/search/useSourceInfo';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useLinking } from '../hooks/useLinking';
import { useServices } from '../services/ServicesContext';
import { SPACING } from '../theme';

/** The user's summary of docs/privacy.md. */
const DATA_DISCLOSURES = [
  {
    label: 'When you search or pick',
    description:
      'Our server gets your options and the area, to about 100 m. It may pass them to its restaurant source.',
  },
  {
    label: 'When you look up a name',
    description:
      'Our server gets the restaurant or city that you type, and may pass it to its source. Your own and pasted places are sent, with any address or map pin, only when you tap to find them. Notes never are.',
  },
  {
    label: 'To keep hours fresh',
    description: 'Our server is asked about the found restaurants on the list that you have open.',
  },
  {
    label: 'Maps, photos and web pages',
    description: 'These load from Apple or Google, the photo’s host, or the site that you open.',
  },
  {
    label: 'If the app crashes',
    description: 'Sentry gets where in the code it happened, and nothing about you.',
  },
];

interface Credit {
  label: string;
  description: string;
  url: string | null;
}

const CREDITS: Credit[] = [
  {
    label: 'Cities and zip codes',
    description: 'GeoNames (CC BY 4.0) and the US Census Bureau',
    url: 'https://www.geonames.org/',
  },
  { label: 'Typeface', description: 'Poppins (SIL Open Font License)', url: null },
  { label: 'Icons', description: 'Lucide (ISC License)', url: null },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  const sourceInfo = useSourceInfo();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View>
          <AppText variant="title">Noshwheel</AppText>
          <AppText color="mutedText">{`Version ${appVersion}`}</AppText>
        </View>
        <Section title="What leaves this phone">
          <AppText color="mutedText" style={styles.introduction}>
            There are no accounts, ads or tracking. Your lists are kept only here.
          </AppText>
          <View>
            {DATA_DISCLOSURES.map(disclosure => (
              <ListRow key={disclosure.label} {...disclosure} />
            ))}
          </View>
        </Section>
        <Section title="Credits">
          <View>
            {sourceInfo && (
              <CreditRow
                label="Restaurants"
                description={sourceInfo.attributionText}
                url={sourceInfo.attributionUrl}
              />
            )}
            {CREDITS.map(credit => (
              <CreditRow key={credit.label} {...credit} />
            ))}
          </View>
        </Section>
      </ScrollView>
    </Screen>
  );
}

function CreditRow({ url, ...content }: Credit): ReactElement {
  const { openUrl } = useLinking();
  if (url === null) {
    return <ListRow {...content} />;
  }
  return (
    <ListRow
      {...content}
      role="link"
      accessory={<Icon icon={ExternalLink} color="mutedText" />}
      onPress={() => openUrl(url, "Couldn't open a browser")}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  introduction: { marginBottom: SPACING.md },
});
