// Loaded on first use, so that a test which uses no media does not load the server's test support.
const mockGetDevices = () => jest.requireActual('../mediaDevices');

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: () => mockGetDevices().launchImageLibraryAsync(),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: (uri) => mockGetDevices().manipulateImage(uri) },
}));

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async (isActive) => mockGetDevices().setIsAudioActive(isActive),
  requestRecordingPermissionsAsync: async () => ({ granted: mockGetDevices().mediaDevices.isMicrophoneAllowed }),
  useAudioRecorder: () => mockGetDevices().audioRecorder,
  createAudioPlayer: (_source, options) => mockGetDevices().createAudioPlayer(options),
}));
