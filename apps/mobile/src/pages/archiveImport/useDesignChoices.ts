import type { ArchiveDesign, ArchiveFile, FormatId } from '@tambour/formats';
import { useCallback, useMemo, useState } from 'react';

import type { ArchiveSessionState } from '../../stores/archiveSession';
import { describeFit, type FitLabel } from './archiveFit';
import { useUserHoops } from './useUserHoops';

export interface DesignChoice {
  design: ArchiveDesign;
  /** The file of the chosen format. */
  file: ArchiveFile;
  directory: string;
  fit: FitLabel | null;
}

interface DesignChoices {
  choices: DesignChoice[];
  selectedIds: ReadonlySet<number>;
  selectOnly(choices: readonly DesignChoice[]): void;
  toggleDesign(design: ArchiveDesign): void;
  /** A design that lacks the format keeps its file. */
  chooseFormat(designs: readonly ArchiveDesign[], formatId: FormatId): void;
}

/** Starts with every design selected, in its preferred format. */
export function useDesignChoices({
  designs,
  getPreferredFile,
  getFitOutline,
}: ArchiveSessionState): DesignChoices {
  const hoops = useUserHoops();
  const [files, setFiles] = useState(() => designs.map(getPreferredFile));
  const [selectedIds, setSelectedIds] = useState(() => new Set(designs.map(({ id }) => id)));

  const rootLength = useMemo(() => getRootDirectoryLength(designs), [designs]);
  const choices = useMemo(
    () =>
      designs.map((design) => {
        const file = files[design.id];
        const directory = file.entry.directory.slice(rootLength);
        return { design, file, directory, fit: describeFit(file, getFitOutline(file), hoops) };
      }),
    [designs, files, getFitOutline, hoops, rootLength],
  );

  const toggleDesign = useCallback(({ id }: ArchiveDesign) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    choices,
    selectedIds,
    toggleDesign,
    selectOnly: (selected) => setSelectedIds(new Set(selected.map(({ design }) => design.id))),
    chooseFormat: (changedDesigns, formatId) => {
      const nextFiles = [...files];
      for (const { id, files: designFiles } of changedDesigns) {
        nextFiles[id] = designFiles.find((file) => file.formatId === formatId) ?? files[id];
      }
      setFiles(nextFiles);
    },
  };
}

/** The length of a top directory that wraps all others, with its slash: it tells no rows apart. */
function getRootDirectoryLength(designs: readonly ArchiveDesign[]): number {
  const directories = designs.flatMap(({ files }) =>
    files.map(({ entry }) => `${entry.directory}/`),
  );
  const root = directories[0].slice(0, directories[0].indexOf('/') + 1);
  return directories.every((directory) => directory.startsWith(root)) ? root.length : 0;
}
