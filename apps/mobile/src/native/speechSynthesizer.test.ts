import '../../test/nativeFakes/install';

import { NativeModules } from 'react-native';

import { speechSynthesizer } from './speechSynthesizer';

const { getAvailableVoices, speakWithOptions, stop } = NativeModules.RNSpeech;

const ENGLISH_VOICE = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };
const NETWORK_VOICE = { identifier: 'ja-jp-x-jab-network', language: 'ja-JP' };
const OFFLINE_VOICE = { identifier: 'ja-jp-x-jab-local', language: 'ja-JP' };

afterEach(() => {
  jest.resetAllMocks();
});

it.each([
  ['spoken', 'ja'],
  ['spoken', 'ja-JP'],
  ['spoken', 'jpn-JPN'],
  ['noJapaneseVoice', 'jav-IDN'],
  ['noJapaneseVoice', 'zh-CN'],
])('returns %s when the only voice has the language %s', async (expectedResult, language) => {
  getAvailableVoices.mockResolvedValue([{ identifier: 'voice', language }]);

  expect(await speechSynthesizer.speakJapanese('か')).toBe(expectedResult);
});

it('speaks nothing without a Japanese voice', async () => {
  getAvailableVoices.mockResolvedValue([ENGLISH_VOICE]);

  await speechSynthesizer.speakJapanese('か');

  expect(speakWithOptions).not.toHaveBeenCalled();
});

it('prefers an offline Japanese voice', async () => {
  getAvailableVoices.mockResolvedValue([ENGLISH_VOICE, NETWORK_VOICE, OFFLINE_VOICE]);

  await speechSynthesizer.speakJapanese('か');

  expect(speakWithOptions).toHaveBeenCalledWith(
    'か',
    expect.objectContaining({ voice: OFFLINE_VOICE.identifier }),
  );
});

it('uses the default Japanese voice when none is marked as offline', async () => {
  getAvailableVoices.mockResolvedValue([ENGLISH_VOICE, NETWORK_VOICE]);

  await speechSynthesizer.speakJapanese('か');

  expect(speakWithOptions).toHaveBeenCalledWith('か', { language: 'ja-JP', silentMode: 'ignore' });
});

it('finds a voice that was installed after an earlier call', async () => {
  getAvailableVoices.mockResolvedValueOnce([]).mockResolvedValueOnce([OFFLINE_VOICE]);
  await speechSynthesizer.speakJapanese('か');

  expect(await speechSynthesizer.speakJapanese('か')).toBe('spoken');
});

it('stops the current utterance before it speaks', async () => {
  getAvailableVoices.mockResolvedValue([OFFLINE_VOICE]);

  await speechSynthesizer.speakJapanese('か');

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(
    speakWithOptions.mock.invocationCallOrder[0],
  );
});

it('returns failure when the engine does not start', async () => {
  getAvailableVoices.mockRejectedValue(new Error('Failed to initialize TTS engine'));

  expect(await speechSynthesizer.speakJapanese('か')).toBe('failure');
});
