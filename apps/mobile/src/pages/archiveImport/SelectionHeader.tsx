import { useNavigation } from '@react-navigation/native';
import { formatCount, formatQuantity } from '@tambour/pattern';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { ImportFailureList } from '../../components/ImportFailureList';
import { Text } from '../../components/Text';
import type { ImportFailure } from '../../importing/importSummary';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { DesignChoice } from './useDesignChoices';

interface SelectionHeaderProps {
  archiveName: string;
  failures: readonly ImportFailure[];
  choices: readonly DesignChoice[];
  selectedCount: number;
  onSelectOnly: (choices: readonly DesignChoice[]) => void;
}

export function SelectionHeader(props: SelectionHeaderProps): ReactElement {
  const { archiveName, failures, choices, selectedCount, onSelectOnly } = props;
  const navigation = useNavigation();
  const [areFailuresShown, setAreFailuresShown] = useState(false);
  const isEverySelected = selectedCount === choices.length;
  const hasHoops = choices[0].fit !== null;
  const fittingChoices = choices.filter(({ fit }) => fit?.canFit);
  const failureTitle = `${formatQuantity(failures.length, 'file')} can't be opened`;
  const hideFailures = (): void => setAreFailuresShown(false);

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {archiveName}
        </Text>
        <Text variant="caption" color="textMuted" accessibilityLiveRegion="polite">
          {`${formatCount(selectedCount)} of ${formatQuantity(choices.length, 'design')} selected`}
        </Text>
      </View>
      {failures.length > 0 && (
        <Banner
          tone="warning"
          title={failureTitle}
          description="The designs below can be added."
          action={{ label: 'Show', onPress: () => setAreFailuresShown(true) }}
        />
      )}
      <View style={styles.chips}>
        <Chip
          label={isEverySelected ? 'Select none' : 'Select all'}
          onPress={() => onSelectOnly(isEverySelected ? [] : choices)}
        />
        {!hasHoops && (
          <Chip
            label="Check hoop fit"
            icon={Scan}
            onPress={() => navigation.navigate('OwnedHoops')}
          />
        )}
        {fittingChoices.length > 0 && fittingChoices.length < choices.length && (
          <Chip
            label="Only those that fit"
            icon={Scan}
            onPress={() => onSelectOnly(fittingChoices)}
          />
        )}
      </View>
      {areFailuresShown && (
        <Dialog
          title={failureTitle}
          onDismiss={hideFailures}
          actions={[{ label: 'OK', onPress: hideFailures }]}
        >
          <ImportFailureList failures={failures} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  title: { gap: 2, paddingHorizontal: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
