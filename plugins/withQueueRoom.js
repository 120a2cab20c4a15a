const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage stops at 6 MB, which a long incident without a connection could fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '256' }] };
  });
