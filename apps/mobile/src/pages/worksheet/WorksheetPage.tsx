import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { READABLE_COLUMN, spacing } from '../../theme/metrics';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { describeUnavailableTemplate } from './describeUnavailableTemplate';
import { DocumentActions } from './DocumentActions';
import { DocumentPreview } from './DocumentPreview';
import { usePrintDocument, type DocumentKind } from './usePrintDocument';

const KIND_DESCRIPTIONS: Record<DocumentKind, string> = {
  summary: 'The design, its size and its threads in sewing order, to keep beside your machine.',
  template: 'Lay it on your fabric to place the design, then mark the center at the crosshair.',
};

export function WorksheetPage(): ReactElement {
  const [kind, setKind] = useState<DocumentKind>('summary');
  const documentState = usePrintDocument(kind);
  const { paperSize } = useSettings();
  const unavailableReason = describeUnavailableTemplate(useOpenDesign().design, paperSize);
  const { width, height } = useWindowDimensions();
  const { sidePanelWidth } = useWindowLayout();
  const isLandscape = width > height;

  const kindControl = (
    <SegmentedControl
      accessibilityLabel="Printout"
      options={[
        { value: 'summary', label: 'Summary' },
        { value: 'template', label: 'Actual size', isDisabled: unavailableReason !== null },
      ]}
      value={kind}
      onChange={setKind}
      isCompact={!isLandscape}
      style={!isLandscape && styles.centered}
    />
  );
  const notice =
    unavailableReason !== null ? (
      <Banner tone="neutral" title="Actual size isn't available" description={unavailableReason} />
    ) : (
      kind === 'template' && <Banner tone="accent" title="Print at 100%, then check the ruler." />
    );
  const actions = (
    <DocumentActions
      printDocument={documentState.status === 'ready' ? documentState.value : null}
    />
  );

  return (
    <Screen title="Worksheet" footer={!isLandscape && actions}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        {!isLandscape && kindControl}
        <View style={styles.fill}>
          <DocumentPreview kind={kind} documentState={documentState} />
        </View>
        {isLandscape ? (
          <View style={[styles.sidePanel, { width: sidePanelWidth }]}>
            {kindControl}
            <ScrollView contentContainerStyle={styles.sideContent}>
              {notice}
              <Text color="textMuted">{KIND_DESCRIPTIONS[kind]}</Text>
            </ScrollView>
            {actions}
          </View>
        ) : (
          notice && (
            <ScrollView style={styles.notice} contentContainerStyle={styles.noticeContent}>
              {notice}
            </ScrollView>
          )
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centered: { alignSelf: 'center' },
  sidePanel: { gap: spacing.md, padding: spacing.lg },
  sideContent: { gap: spacing.md },
  notice: { flexGrow: 0, maxHeight: '35%' },
  noticeContent: { ...READABLE_COLUMN, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
