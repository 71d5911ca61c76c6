import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssumedColorsBanner } from '../../components/AssumedColorsBanner';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/screen/Screen';
import { PAGE_LIST_PROPS } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/Section';
import { ThreadFlatList } from '../../components/ThreadFlatList';
import { ThreadListActions } from '../../components/ThreadListActions';
import { DAMAGED_FILE_MESSAGE, describePreviewOnly } from '../../designs/designText';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { spacing } from '../../theme/metrics';
import { FileDetails } from './FileDetails';
import { StitchCheck } from './StitchCheck';
import { SummaryCard } from './SummaryCard';

export function DesignInfoPage(): ReactElement {
  const { design, pattern, threads } = useOpenDesign();

  const header = (
    <View>
      <View style={styles.header}>
        {design.parseState === 'damaged' && (
          <Banner
            tone="warning"
            title={DAMAGED_FILE_MESSAGE}
            description="These figures cover only the stitches that could be read."
          />
        )}
        {design.parseState === 'previewOnly' && (
          <Banner tone="accent" title="Preview only" description={describePreviewOnly(design)} />
        )}
        <SummaryCard />
        {pattern && <StitchCheck pattern={pattern} />}
        {pattern && (
          <AssumedColorsBanner
            threads={threads}
            description="The file doesn't store them. Look for a color list that came with the design."
          />
        )}
      </View>
      <SectionTitle title="Threads, in sewing order" />
    </View>
  );

  return (
    <Screen title="Design Info">
      <ThreadFlatList
        {...PAGE_LIST_PROPS}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.footer}>
            <ThreadListActions />
            <FileDetails design={design} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
