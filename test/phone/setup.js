jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-blob-util', () => require('../doubles/blobUtil.js'));
