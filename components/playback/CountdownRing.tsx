import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { FadeTransition } from '@/components/ui/FadeTransition';
import type { ActivePlayback } from '@/domain/playback';
import { getFadeEnd, getRemainingSeconds } from '@/domain/timer';
import { useActivePlayback } from '@/hooks/useActivePlayback';
import { formatCountdown } from '@/i18n/formatDuration';
import { formatTimerStatus } from '@/i18n/formatPlayback';
import { colors } from '@/theme';

export const RING_SIZE = 112;
const CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 51, strokeWidth: 6 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface RingContent {
  seconds: number;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  caption: string;
}

function getRingContent(t: TFunction, { status, session, timer, lastTickAt }: ActivePlayback): RingContent {
  if (!timer) {
    const seconds = Math.round((Math.max(lastTickAt, session.lastHeartbeatAt) - session.startedAt) / 1000);
    return { seconds, fraction: 1, caption: t('timer.ringElapsed') };
  }
  if (status === 'fading') {
    const seconds = Math.round((getFadeEnd(timer) - lastTickAt) / 1000);
    return { seconds, fraction: seconds / timer.fadeSeconds, caption: t('timer.ringFading') };
  }
  const seconds = getRemainingSeconds(timer, lastTickAt);
  return { seconds, fraction: seconds / (timer.minutes * 60), caption: t('timer.ringRemaining') };
}

/** Renders nothing outside a session. It is not a live region, so a screen reader does not speak each tick. */
export function CountdownRing({ scale }: { scale: number }): ReactNode {
  const { t } = useTranslation();
  const playback = useActivePlayback();
  if (!playback) return null;

  const { seconds, fraction, caption } = getRingContent(t, playback);
  const time = formatCountdown(seconds);
  const label = playback.timer ? formatTimerStatus(t, playback) : t('timer.elapsed', { time });
  // `scale` already accounts for large text, and longer times shrink to stay inside the ring.
  const timeStyle = { fontSize: Math.min(27, 150 / time.length) * scale, letterSpacing: -0.6 * scale };

  return (
    <FadeTransition style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
        <Circle {...CIRCLE} fill={colors.ringFill} stroke={colors.panelBorder} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            fill="none"
            stroke={playback.status === 'fading' ? colors.control : colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
          />
        )}
      </Svg>
      <View accessible role="timer" aria-label={label} style={[StyleSheet.absoluteFill, styles.text]}>
        <AppText variant="numeral" allowFontScaling={false} style={[styles.time, timeStyle]}>
          {time}
        </AppText>
        <AppText
          variant="overline"
          allowFontScaling={false}
          style={{ fontSize: Math.max(11, 9 * scale), lineHeight: 15 * scale }}
        >
          {caption}
        </AppText>
      </View>
    </FadeTransition>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  text: { alignItems: 'center', justifyContent: 'center' },
});
