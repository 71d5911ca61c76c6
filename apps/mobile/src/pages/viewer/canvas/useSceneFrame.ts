import {
  EMPTY_SCENE_FRAME,
  type Renderer,
  type RenderSource,
  type Scene,
  type SceneFrame,
  type Viewport,
} from '@tambour/renderer';
import { useEffect, useRef, useState } from 'react';

import type { Playback } from '../player/playbackStore';
import { runAfterCanvasUpdate } from './runAfterCanvasUpdate';

export interface SceneInput {
  renderer: Renderer;
  /** Only its thread colors may change; for another geometry, remount the caller. */
  source: RenderSource;
  viewport: Viewport;
  jumpHex: string | null;
  playback: Playback | null;
}

function releaseFramesBefore(scene: Scene, revision: number): void {
  runAfterCanvasUpdate(() => scene.releaseFramesBefore(revision));
}

/**
 * Call it inside `<Canvas>`, whose children commit separately from the page, so that an image is
 * disposed only after its replacement has committed.
 */
export function useSceneFrame(input: SceneInput): SceneFrame {
  const { renderer, source, viewport, jumpHex, playback } = input;
  const [initialSource] = useState(source);
  const [frame, setFrame] = useState(EMPTY_SCENE_FRAME);
  const sceneRef = useRef<Scene | null>(null);

  useEffect(() => {
    const scene = renderer.createScene(initialSource, setFrame);
    sceneRef.current = scene;
    return () => {
      scene.stop();
      setFrame(EMPTY_SCENE_FRAME);
      releaseFramesBefore(scene, Infinity);
    };
  }, [renderer, initialSource]);

  useEffect(() => {
    const threadHexes = source.kind === 'stitches' ? source.threadHexes : [];
    const updateScene = () => {
      const playheadIndex = playback?.getState().playheadIndex ?? null;
      sceneRef.current?.update({ threadHexes, viewport, jumpHex, playheadIndex });
    };
    updateScene();
    return playback?.subscribe(updateScene);
  }, [renderer, source, viewport, jumpHex, playback]);

  useEffect(() => {
    if (sceneRef.current !== null) releaseFramesBefore(sceneRef.current, frame.revision);
  }, [frame.revision]);

  return frame;
}
