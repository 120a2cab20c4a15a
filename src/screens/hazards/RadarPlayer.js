import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  colors,
  IconButton,
  inLine,
  layouts,
  space,
  target,
} from '../../components/index.js';
import { useText } from '../../context/stores.js';

const LOOP_MS = 6000;
const LONGEST_FRAME_MS = 800;

export function RadarPlayer({ frames, frame, onShow }) {
  const { t, format } = useText();
  const [playing, setPlaying] = useState(false);
  // Counted from 1, because the slider takes a value of 0 for no value.
  const position = frames.indexOf(frame) + 1;

  const step = useEffectEvent(() => onShow(frames[position % frames.length]));
  const frameMs = Math.min(LOOP_MS / frames.length, LONGEST_FRAME_MS);
  useEffect(() => {
    if (!playing) return undefined;
    const timer = setInterval(() => step(), frameMs);
    return () => clearInterval(timer);
  }, [playing, frameMs]);

  return (
    <View style={styles.player}>
      <IconButton
        variant="primary"
        size={target.main}
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'radar.pause' : 'radar.play')}
        onPress={() => setPlaying(!playing)}
      />
      <View style={layouts.fill}>
        <Slider
          aria-label={t('radar.slider')}
          aria-valuemin={1}
          aria-valuemax={frames.length}
          aria-valuenow={position}
          aria-valuetext={format.time(frame.time)}
          minimumValue={1}
          maximumValue={frames.length}
          step={1}
          value={position}
          tapToSeek
          onSlidingStart={() => setPlaying(false)}
          onValueChange={(value) => onShow(frames[value - 1])}
          minimumTrackTintColor={colors.blue}
          maximumTrackTintColor={colors.faint}
          thumbTintColor={colors.cream}
          thumbSize={32}
          style={styles.slider}
        />
        <View style={styles.ends}>
          {[frames[0], frames.at(-1)].map(({ time }) => (
            <Caption key={time}>{format.time(time)}</Caption>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { ...inLine, gap: space.gap },
  slider: { height: target.least },
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.sm,
    pointerEvents: 'none',
  },
});
