import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { CardSegment } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { PAGE_LIST_PROPS } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/Section';
import { ThreadListActions } from '../../components/ThreadListActions';
import { ThreadRow } from '../../components/ThreadRow';
import { DAMAGED_FILE_MESSAGE, describePreviewOnly } from '../../designs/designText';
import { isStopThread } from '../../designs/threadDisplay';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { spacing } from '../../theme/metrics';
import type { PageProps } from '../../types/routes';
import { FileDetails } from './FileDetails';
import { StitchCheck } from './StitchCheck';
import { SummaryCard } from './SummaryCard';

export function DesignInfoPage({ navigation }: PageProps<'DesignInfo'>): ReactElement {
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
      </View>
      <SectionTitle title="Threads, in sewing order" />
    </View>
  );

  return (
    <Screen title="Design Info">
      <FlatList
        {...PAGE_LIST_PROPS}
        data={threads}
        keyExtractor={(thread) => String(thread.index)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment index={index} itemCount={threads.length}>
            <ThreadRow
              thread={item}
              isStop={isStopThread(threads, index)}
              onPress={() => navigation.navigate('Recolor', { threadIndex: index })}
            />
          </CardSegment>
        )}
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
