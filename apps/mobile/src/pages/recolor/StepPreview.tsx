import { isDarkColor, type StitchPattern } from '@tambour/pattern';
import { computeDeltaE, convertHexToLab } from '@tambour/threads';
import { fromByteArray } from 'base64-js';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { DesignThumbnail } from '../../components/DesignThumbnail';
import { useRenderer } from '../../contexts/StoreContext';
import { getThreadHex } from '../../designs/threadDisplay';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { radius } from '../../theme/metrics';
import type { DesignThread } from '../../types/design';

const PREVIEW_SIZE = 128;
const PREVIEW_SIZE_PX = 3 * PREVIEW_SIZE;
/** A thread closer than this to the fabric is shown on black or white instead. */
const MIN_VISIBLE_DELTA_E = 25;

interface StepPreviewProps {
  /** The colors of the faded design. Keep the array between renders. */
  initialThreads: readonly DesignThread[];
  threadIndexes: readonly number[];
  hex: string;
}

/** The given steps in `hex`, above the faded design, so that a step covered by later ones shows too. */
export function StepPreview({
  initialThreads,
  threadIndexes,
  hex,
}: StepPreviewProps): ReactElement {
  const { design, pattern } = useOpenDesign();
  if (pattern === null) return <DesignThumbnail design={design} size={PREVIEW_SIZE} />;
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: getBackdropColor(design.fabricHex, hex) }]}
    >
      <View style={styles.fadedLayer}>
        <BlockLayer pattern={pattern} blockHexes={initialThreads.map(getThreadHex)} />
      </View>
      <BlockLayer
        pattern={pattern}
        blockHexes={initialThreads.map(({ index }) => (threadIndexes.includes(index) ? hex : null))}
      />
    </View>
  );
}

function getBackdropColor(fabricHex: string, threadHex: string): string {
  const deltaE = computeDeltaE(convertHexToLab(fabricHex), convertHexToLab(threadHex));
  if (deltaE >= MIN_VISIBLE_DELTA_E) return fabricHex;
  return isDarkColor(threadHex) ? 'white' : 'black';
}

interface BlockLayerProps {
  pattern: StitchPattern;
  /** One color per block; null leaves the block out. */
  blockHexes: readonly (string | null)[];
}

/** A transparent image. The previous one stays until the next has been rendered. */
function BlockLayer({ pattern, blockHexes }: BlockLayerProps): ReactElement | null {
  const renderer = useRenderer();
  const [uri, setUri] = useState<string | null>(null);
  // A string compares by value, so an equal array does not restart the rendering.
  const joinedHexes = blockHexes.join();

  useEffect(() => {
    const hexes = joinedHexes.split(',');
    const blocks = pattern.blocks.filter((_, index) => hexes[index] !== '');
    const threadHexes = hexes.filter((hex) => hex !== '');
    const controller = new AbortController();
    renderer
      .renderPng({
        source: { kind: 'stitches', pattern: { ...pattern, blocks }, threadHexes },
        fabricHex: null,
        sizePx: PREVIEW_SIZE_PX,
        priority: 'interactive',
        signal: controller.signal,
      })
      .then((pngBytes) => setUri(`data:image/png;base64,${fromByteArray(pngBytes)}`))
      .catch((error: unknown) => {
        if (!controller.signal.aborted) console.warn('Failed to render the step preview.', error);
      });
    return () => controller.abort();
  }, [renderer, pattern, joinedHexes]);

  if (uri === null) return null;
  return (
    <Image
      testID="step-preview-layer"
      source={{ uri }}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={styles.layer}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  fadedLayer: { position: 'absolute', inset: 0, opacity: 0.22 },
  layer: { position: 'absolute', width: PREVIEW_SIZE, height: PREVIEW_SIZE },
});
