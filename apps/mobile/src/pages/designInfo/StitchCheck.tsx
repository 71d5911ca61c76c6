import type { StitchPattern } from '@tambour/pattern';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenDesignStore, useSettings } from '../../contexts/StoreContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useGoBack } from '../../navigation/useGoBack';
import { FindingRow } from './FindingRow';
import { formatMarkerLabel, listStitchFindings, type StitchFinding } from './stitchFindings';
import { useStitchAnalysis } from './useStitchAnalysis';

export function StitchCheck({ pattern }: { pattern: StitchPattern }): ReactElement {
  const { colors } = useTheme();
  const { units } = useSettings();
  const setMarkers = useOpenDesignStore((state) => state.setMarkers);
  const goBack = useGoBack();
  const { analysis, isAnalyzing, startAnalysis } = useStitchAnalysis(pattern);

  function showFinding(finding: StitchFinding): void {
    setMarkers({ label: formatMarkerLabel(finding), points: finding.points });
    goBack();
  }

  if (analysis === null) {
    return (
      <Card>
        <ListRow
          title={isAnalyzing ? 'Checking the stitches…' : 'Check the stitches'}
          subtitle="Dense spots, long and tiny stitches"
          isTitleStrong
          kind={isAnalyzing ? 'plain' : 'link'}
          leading={
            isAnalyzing ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon icon={ScanSearch} color="accent" />
            )
          }
          onPress={startAnalysis}
        />
      </Card>
    );
  }

  const findings = listStitchFindings(analysis, units);
  return (
    <View aria-live="polite" collapsable={false}>
      {findings.some(({ count }) => count > 0) ? (
        <Section title="Stitch check" note="Many good designs have a few of these.">
          {findings.map((finding) => (
            <FindingRow key={finding.title} finding={finding} onShow={() => showFinding(finding)} />
          ))}
        </Section>
      ) : (
        <Card>
          <ListRow
            title="Nothing unusual found"
            subtitle="No dense spots, long or tiny stitches"
            isTitleStrong
            leading={<Icon icon={CircleCheck} color="success" />}
          />
        </Card>
      )}
    </View>
  );
}
