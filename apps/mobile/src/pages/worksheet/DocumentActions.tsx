import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../contexts/ServicesContext';
import { writeOutgoingFile } from '../../storage/outgoingFiles';
import { spacing } from '../../theme/metrics';
import type { FileStore } from '../../types/services';
import type { PrintDocument } from './usePrintDocument';

const PDF_MIME_TYPE = 'application/pdf';

const FAILURE_MESSAGES = {
  share: "Couldn't share the PDF. Check your free storage and try again.",
  print: "Couldn't print. Try Share PDF, and print it from another app.",
};

type ActionName = keyof typeof FAILURE_MESSAGES;

const pdfUrisByDocument = new WeakMap<PrintDocument, string>();

/** Writes the document's PDF on first use, so that printing and sharing send the same file. */
async function getPdfUri(printDocument: PrintDocument, temporaryFiles: FileStore): Promise<string> {
  const uri =
    pdfUrisByDocument.get(printDocument) ??
    (await writeOutgoingFile(temporaryFiles, {
      baseName: printDocument.baseName,
      extension: 'pdf',
      mimeType: PDF_MIME_TYPE,
      bytes: await printDocument.createPdf(),
    }));
  pdfUrisByDocument.set(printDocument, uri);
  return uri;
}

/** Share PDF and Print; disabled while `printDocument` is null. */
export function DocumentActions({
  printDocument,
}: {
  printDocument: PrintDocument | null;
}): ReactElement {
  const services = useServices();
  const { isRunning, run } = useAsyncAction();
  const [lastActionName, setLastActionName] = useState<ActionName | null>(null);

  function getButtonProps(actionName: ActionName, sendPdf: (uri: string) => Promise<void>) {
    return {
      isDisabled: printDocument === null,
      isBusy: isRunning && lastActionName === actionName,
      style: styles.button,
      onPress: () => {
        if (printDocument === null) return;
        run(async () => {
          setLastActionName(actionName);
          await sendPdf(await getPdfUri(printDocument, services.temporaryFiles));
        }, FAILURE_MESSAGES[actionName]);
      },
    };
  }

  return (
    <View style={styles.row}>
      <Button
        label="Share PDF"
        variant="secondary"
        icon={Share}
        {...getButtonProps('share', (uri) => services.shareFile(uri, PDF_MIME_TYPE))}
      />
      <Button
        label="Print"
        icon={Printer}
        {...getButtonProps('print', (uri) => services.printer.printPdf(uri))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
