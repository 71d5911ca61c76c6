import type { StitchPattern } from '@tambour/pattern';
import { useMemo, type ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';
import { Spinner } from '../../components/Spinner';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { ExportForm } from './ExportForm';
import { PreviewOnlyExport } from './PreviewOnlyExport';
import { useSourceBytes } from './useSourceBytes';

export function ExportPage(): ReactElement {
  const { pattern } = useOpenDesign();
  return pattern ? <StitchExport pattern={pattern} /> : <PreviewOnlyExport />;
}

function StitchExport({ pattern }: { pattern: StitchPattern }): ReactElement {
  const { design, threads } = useOpenDesign();
  const sourceBytes = useSourceBytes(design.id);
  const source = useMemo(
    () => (sourceBytes === undefined ? null : { design, threads, pattern, sourceBytes }),
    [design, threads, pattern, sourceBytes],
  );
  if (source) return <ExportForm source={source} />;
  return (
    <Screen title="Export">
      <Spinner label="Opening the design…" />
    </Screen>
  );
}
