import { findMachine, sanitizeMachineFileName, type ExportFormat } from '@tambour/formats';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../contexts/StoreContext';
import { getDisplayBaseName } from '../../designs/designText';
import { useHoopFit } from '../../designs/useHoopFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { ExportButtons } from './ExportButtons';
import { getExportFileName } from './exportFileName';
import { isProblemNotice, listExportNotices } from './exportNotices';
import {
  canForcePesVersion1,
  canUseMatchedThreads,
  getDefaultFormat,
  type ExportSource,
} from './exportPlan';
import { FileNameField } from './FileNameField';
import { FormatList } from './FormatList';
import { MachineSection } from './MachineSection';
import { NoticeList } from './NoticeList';
import { NoticeSummary } from './NoticeSummary';
import { OriginalFileCard } from './OriginalFileCard';
import { SaveConflictDialog } from './SaveConflictDialog';
import { useExportActions } from './useExportActions';
import { useExportPlan } from './useExportPlan';

export function ExportForm({ source }: { source: ExportSource }): ReactElement {
  const { units, machineBrand } = useSettings();
  const { design } = useOpenDesign();
  const hoopFitResult = useHoopFit()?.result ?? null;
  const actions = useExportActions();
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const [isCentered, setIsCentered] = useState(true);
  const [usesMatchedThreads, setUsesMatchedThreads] = useState(false);
  const [forcesPesVersion1, setForcesPesVersion1] = useState(false);
  const [typedName, setTypedName] = useState(sanitizeMachineFileName(getDisplayBaseName(design)));

  const machine = findMachine(machineBrand);
  const format = chosenFormat ?? getDefaultFormat(source, machine);
  const { plan, isPending } = useExportPlan(source, {
    format,
    isCentered,
    usesMatchedThreads,
    forcesPesVersion1,
  });
  const isDamaged = design.parseState === 'damaged';
  const fileName = getExportFileName(typedName, format.extension, isDamaged);
  const notices = plan ? listExportNotices(plan, { units, isDamaged, hoopFitResult }) : [];
  const problems = notices.filter(isProblemNotice);

  return (
    <Screen
      title="Export"
      footer={
        <>
          <NoticeSummary notices={problems} />
          <ExportButtons
            formatLabel={format.label}
            plan={isPending ? null : plan}
            fileName={fileName}
            isDamaged={isDamaged}
            actions={actions}
          />
        </>
      }
    >
      <ScrollContent>
        <FormatList
          selectedFormat={format}
          warningCount={problems.length}
          onSelect={setChosenFormat}
        />
        <NoticeList notices={notices} onSelectFormat={setChosenFormat} />
        <Card>
          <FileNameField
            typedName={typedName}
            fileName={fileName}
            isDamaged={isDamaged}
            onChange={setTypedName}
          />
          {canForcePesVersion1(source, format) &&
            (plan?.kind === 'original' || forcesPesVersion1) && (
              <SwitchRow
                title="For an older machine"
                subtitle="Converts to the oldest PES version"
                isOn={forcesPesVersion1}
                onChange={setForcesPesVersion1}
              />
            )}
          {plan?.kind !== 'original' && (
            <SwitchRow title="Center in hoop" isOn={isCentered} onChange={setIsCentered} />
          )}
          {canUseMatchedThreads(source.threads, format) && (
            <SwitchRow
              title="Use matched threads"
              subtitle="Saves their colors, names and numbers"
              isOn={usesMatchedThreads}
              onChange={setUsesMatchedThreads}
            />
          )}
        </Card>
        <MachineSection machine={machine} />
        <OriginalFileCard design={design} actions={actions} />
      </ScrollContent>
      {actions.conflict && (
        <SaveConflictDialog conflict={actions.conflict} onResolve={actions.resolveConflict} />
      )}
    </Screen>
  );
}
