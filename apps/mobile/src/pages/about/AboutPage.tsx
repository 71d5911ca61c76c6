import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';

import hoopIllustration from '../../../assets/images/hoop-illustration.png';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { CREDIT_GROUPS, type Credit } from './credits';

const PRIVACY_STATEMENT =
  'Tambour collects no data. It has no account, ads or tracking, and works offline. A design leaves the app only when you share, save or print it.';

const BACKUP_STATEMENT = [
  'Keep your original files somewhere safe. Removing Tambour removes its copies of your designs.',
  Platform.OS === 'ios'
    ? 'If you back up this device, the Library is part of that backup.'
    : "The Library is not part of this device's cloud backup.",
].join(' ');

export function AboutPage(): ReactElement {
  const { version } = useServices().buildConfiguration;
  return (
    <Screen title="About">
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={hoopIllustration} aria-hidden resizeMode="contain" style={styles.logo} />
          <Text variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Tambour
          </Text>
          <Text color="textMuted">Version {version}</Text>
        </View>
        <Section title="Privacy">
          <Text style={styles.paragraph}>{PRIVACY_STATEMENT}</Text>
        </Section>
        <Section title="The Library is not a backup">
          <Text style={styles.paragraph}>{BACKUP_STATEMENT}</Text>
        </Section>
        {CREDIT_GROUPS.map(({ title, note, credits }) => (
          <Section key={title} title={title} note={note}>
            {credits.map((credit) => (
              <ListRow key={credit.name} title={credit.name} subtitle={describeCredit(credit)} />
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function describeCredit({ usage, license, url }: Credit): string {
  return `${[usage, license].filter(Boolean).join(' · ')}\n${url.replace('https://', '')}`;
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  logo: { width: 132, height: 132 },
  paragraph: { padding: spacing.lg },
});
