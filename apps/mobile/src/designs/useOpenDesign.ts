import type { StitchPattern } from '@tambour/pattern';
import type { RenderSource } from '@tambour/renderer';
import { useMemo } from 'react';

import { useOpenDesignStore } from '../contexts/StoreContext';
import type { OpenDesign } from '../stores/openDesignStore';
import { createRenderSource } from './createRenderSource';

interface OpenDesignView extends OpenDesign {
  /** Rotated; null for a preview-only design. Its `threads` lack sidecar colors and recolors. */
  pattern: StitchPattern | null;
  renderSource: RenderSource;
}

/** For components that are mounted only while a design is open: see `OpenDesignGate`. */
export function useOpenDesign(): OpenDesignView {
  const openDesign = useOpenDesignStore((state) => state.openDesign);
  if (openDesign === null) throw new Error('useOpenDesign was called while no design is open.');

  const { design, content, threads } = openDesign;
  const { widthMm, heightMm } = design.size;
  const { rotationDegrees } = design;
  const renderSource = useMemo(
    () => createRenderSource({ size: { widthMm, heightMm }, rotationDegrees }, content, threads),
    [widthMm, heightMm, rotationDegrees, content, threads],
  );
  return {
    ...openDesign,
    pattern: content.kind === 'stitches' ? content.pattern : null,
    renderSource,
  };
}
