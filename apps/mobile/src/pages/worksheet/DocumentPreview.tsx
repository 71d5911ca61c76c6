import { formatQuantity } from '@tambour/pattern';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/StoreContext';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { AsyncValue } from './useAsyncValue';
import type { DocumentKind, PrintDocument } from './usePrintDocument';

const MIN_LEGIBLE_PAGE_WIDTH = 280;

const DOCUMENT_NAMES: Record<DocumentKind, string> = { summary: 'worksheet', template: 'template' };

interface DocumentPreviewProps {
  kind: DocumentKind;
  documentState: AsyncValue<PrintDocument>;
}

export function DocumentPreview({ kind, documentState }: DocumentPreviewProps): ReactElement {
  const documentName = DOCUMENT_NAMES[kind];
  switch (documentState.status) {
    case 'loading':
      return <Spinner label={`Preparing the ${documentName}…`} />;
    case 'failed':
      return (
        <ScrollContent>
          <EmptyState
            icon={FileX}
            title={`Couldn't prepare the ${documentName}`}
            description="Your design is unchanged. Close other apps to free some memory, then try again."
          >
            <Button label="Try again" variant="secondary" onPress={documentState.retry} />
          </EmptyState>
        </ScrollContent>
      );
    case 'ready':
      // The key gives each document a new web view, which starts unzoomed and at the top.
      return <Pages key={kind} documentName={documentName} printDocument={documentState.value} />;
  }
}

interface PagesProps {
  documentName: string;
  printDocument: PrintDocument;
}

/** Shows one whole page if that leaves it legible, and otherwise scrolls at full width. */
function Pages({ documentName, printDocument }: PagesProps): ReactElement {
  const { html, pageCount, pageAspectRatio } = printDocument;
  const { HtmlPreview } = useServices();
  const { paperSize } = useSettings();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [captionHeight, setCaptionHeight] = useState(0);

  const maxHeight = Math.max(area.height - captionHeight, 0);
  const wholePageWidth = Math.min(area.width, maxHeight * pageAspectRatio);
  const width = wholePageWidth >= MIN_LEGIBLE_PAGE_WIDTH ? wholePageWidth : area.width;
  const height = Math.min(maxHeight, (width / pageAspectRatio) * pageCount);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={{ width, height }}>
        <HtmlPreview html={html} accessibilityLabel={`Preview of the ${documentName}`} />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
        style={styles.caption}
      >
        {paperSize} · {formatQuantity(pageCount, 'page')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  caption: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
