import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { FadeTransition } from '@/components/ui/FadeTransition';
import type { SoundId } from '@/domain/sound';
import { sceneColors } from '@/theme';

import { Moon, Sea, Shore, Sky } from './Landscape';
import { IsAnimatedContext, SCENE_BOTTOM, SCENE_OVERHANG, SceneContext } from './SceneLayer';
import { CampfireLayer, HazeLayer, RainLayer, WavesLayer, WindLayer } from './SoundLayers';

interface Props {
  /** `width` and `moonX` are in dp. */
  width: number;
  moonX: number;
  scale?: number;
  soundIds?: SoundId[];
  isMoonVisible?: boolean;
  isAnimated?: boolean;
}

/** Fills its parent with a shore at night, anchored to the parent's bottom edge, with a layer for each sound. */
export function NightScene(props: Props): ReactNode {
  const { width, moonX, scale = 1, soundIds = [], isMoonVisible = true, isAnimated = false } = props;
  const geometry = useMemo(
    () => ({ scale, width: width / scale, moonX: moonX / scale }),
    [scale, width, moonX],
  );
  const renderLayer = (soundId: SoundId, layer: ReactNode): ReactNode =>
    soundIds.includes(soundId) && <FadeTransition style={StyleSheet.absoluteFill}>{layer}</FadeTransition>;

  return (
    <SceneContext value={geometry}>
      <IsAnimatedContext value={isAnimated}>
        {/* Layers fade when a sound is toggled, but not when the whole scene appears or disappears. */}
        <LayoutAnimationConfig skipEntering skipExiting>
          <View aria-hidden style={[styles.scene, { bottom: -SCENE_OVERHANG * scale }]}>
            <View style={[styles.upperSky, { marginBottom: (SCENE_BOTTOM - 1) * scale }]} />
            <Sky />
            {renderLayer('pink', <HazeLayer soundId="pink" />)}
            {renderLayer('brown', <HazeLayer soundId="brown" />)}
            {isMoonVisible && (
              <FadeTransition style={StyleSheet.absoluteFill}>
                <Moon />
              </FadeTransition>
            )}
            <Sea />
            {renderLayer('white', <HazeLayer soundId="white" />)}
            {renderLayer('waves', <WavesLayer />)}
            <Shore />
            {renderLayer('campfire', <CampfireLayer />)}
            {renderLayer('wind', <WindLayer />)}
            {renderLayer('rain', <RainLayer />)}
          </View>
        </LayoutAnimationConfig>
      </IsAnimatedContext>
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  upperSky: { flex: 1, backgroundColor: sceneColors.sky[0] },
});
