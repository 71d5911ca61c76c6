import { Group, Picture } from '@shopify/react-native-skia';
import {
  getRegionRectMm,
  getSourceSizeMm,
  getSquareSideMm,
  type Camera,
  type RegionImage,
  type SceneStatus,
  type StitchLayerFrame,
} from '@tambour/renderer';
import { useEffect, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { ImageRect } from './ImageRect';
import { NeedleMarker } from './NeedleMarker';
import { PlaceholderLayer } from './PlaceholderLayer';
import { useSceneFrame, type SceneInput } from './useSceneFrame';

export interface RenderProgress {
  status: SceneStatus;
  progress: number;
}

interface DesignLayersProps extends SceneInput {
  camera: SharedValue<Camera>;
  placeholderPng: Uint8Array | null;
  onProgress(progress: RenderProgress): void;
}

function CachedImage({ regionImage }: { regionImage: RegionImage | null }): ReactElement | null {
  if (regionImage === null) return null;
  return <ImageRect image={regionImage.image} rect={getRegionRectMm(regionImage.region)} />;
}

function StitchLayer({ cachedImage, tailPicture }: StitchLayerFrame): ReactElement {
  return (
    <>
      <CachedImage regionImage={cachedImage} />
      {tailPicture && <Picture picture={tailPicture} />}
    </>
  );
}

/** Draws the scene's cached images. The cost does not depend on the design's size. */
export function DesignLayers(props: DesignLayersProps): ReactElement {
  const { camera, placeholderPng, onProgress, ...sceneInput } = props;
  const { status, progress, shadow, overview, viewport, jumps, needlePosition } =
    useSceneFrame(sceneInput);
  useEffect(() => onProgress({ status, progress }), [onProgress, status, progress]);

  // A partial overview would cover the thumbnail's outlines with the fills that are sewn first.
  if (status === 'building' && placeholderPng !== null) {
    const sideMm = getSquareSideMm(getSourceSizeMm(sceneInput.source));
    return <PlaceholderLayer pngBytes={placeholderPng} sideMm={sideMm} />;
  }

  const viewportRect = viewport ? getRegionRectMm(viewport.cachedImage.region) : undefined;
  return (
    <>
      <CachedImage regionImage={shadow} />
      <Group clip={viewportRect} invertClip>
        <StitchLayer {...overview} />
      </Group>
      {viewport && (
        <Group clip={viewportRect}>
          <StitchLayer {...viewport} />
        </Group>
      )}
      <CachedImage regionImage={jumps} />
      {needlePosition && <NeedleMarker camera={camera} position={needlePosition} />}
    </>
  );
}
