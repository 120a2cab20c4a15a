import { NativeModules, Platform } from 'react-native';

const ANDROID_STEPS = 15;

/**
 * The libraries for sound and brightness, after their native sources. On iOS the app's audio
 * session turns other apps down until a player pauses or ends. Speech never releases it. Every
 * player is as loud as the media `volume`.
 */
export const loudspeaker = {
  mode: {},
  players: [],
  volume: 1,
  othersQuiet: false,
  othersStopped: false,
};
export const screen = { system: 0.8, own: null, unreadable: false };

export const expoAudio = {
  setAudioModeAsync: async (mode) => void (loudspeaker.mode = mode),
  createAudioPlayer() {
    const player = {
      loop: false,
      playing: false,
      seekTo: async (seconds) => void (player.currentTime = seconds),
      play() {
        player.playing = true;
        loudspeaker.othersQuiet = true;
      },
      pause() {
        player.playing = false;
        loudspeaker.othersQuiet = loudspeaker.players.some(({ playing }) => playing);
      },
    };
    loudspeaker.players.push(player);
    return player;
  },
};

/** The real react-native-volume-manager, loaded with this double as its native module. */
export function loadVolumeManager() {
  const events = { addListener() {}, removeListeners() {} };
  NativeModules.VolumeManagerSilentListener = events;
  NativeModules.VolumeManager = {
    ...events,
    getVolume: async () => ({ volume: loudspeaker.volume }),
    setVolume(level) {
      const stepped = Math.floor(level * ANDROID_STEPS) / ANDROID_STEPS;
      loudspeaker.volume = Math.fround(Platform.OS === 'android' ? stepped : level);
    },
    setActive: (active) => void (loudspeaker.othersQuiet = active),
  };
  if (Platform.OS === 'ios') {
    // It asks for a category that obeys the silent switch, which iOS may refuse, and starts the
    // session. Here both outcomes do their harm.
    loudspeaker.othersStopped = !loudspeaker.mode.interruptionMode;
    Object.assign(loudspeaker, { mode: {}, othersQuiet: true });
  }
  return jest.requireActual('react-native-volume-manager');
}

export const expoSpeech = {
  speak(_text, { useApplicationAudioSession = true } = {}) {
    loudspeaker.othersQuiet ||= useApplicationAudioSession;
  },
  stop: async () => {},
};

export const expoBrightness = {
  async getBrightnessAsync() {
    if (screen.unreadable) throw new Error('SettingNotFoundException: screen_auto_brightness_adj');
    return screen.own ?? screen.system;
  },
  setBrightnessAsync: async (level) => void (screen.own = level),
  restoreSystemBrightnessAsync: async () => void (screen.own = null),
};
