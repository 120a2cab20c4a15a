/**
 * expo-audio, expo-speech and expo-brightness, after their native sources. On iOS the app's audio
 * session turns other apps down until a player pauses or ends. Speech never releases it.
 */
export const loudspeaker = { mode: {}, players: [], othersQuiet: false };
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
