import { fireEvent, screen } from '@testing-library/react-native';

import {
  findCharacterByKana,
  getRomajiLabel,
  getScriptCharacters,
} from '../../src/domain/characters';
import { selectNextCharacter } from '../../src/domain/selection';
import { RECORD_DELAY_MS } from '../../src/store/quizStore';
import { getTextContent, launchApp, pressElement, pressLabels } from './app';
import { advanceTime, device } from './device';
import { readSnapshot } from './progress';

/** Makes the next random number one for which the app's own selection draws `character`. */
function stubFirstDraw(character, mode) {
  const progress = readSnapshot().scripts[character.script];
  const options = { mode, script: character.script, focusCharacterIds: null };
  const randomNumber = Array.from({ length: 300 }, (_, index) => index / 300).find(
    candidate => selectNextCharacter(progress, options, null, () => candidate) === character,
  );
  jest.mocked(device.getRandomNumber).mockReturnValueOnce(randomNumber);
}

async function launchSession(mode, firstKana) {
  await launchApp();
  if (firstKana) {
    const character = findCharacterByKana(firstKana);
    await pressElement(screen.getByTestId(`script-${character.script}`));
    stubFirstDraw(character, mode);
  }
  await pressElement(screen.getByTestId(`start-${mode}`));
}

export const launchQuiz = (firstKana?) => launchSession('quiz', firstKana);
export const launchChat = (firstKana?) => launchSession('chat', firstKana);

/** Reads an element as a learner would. A romaji label stands for the hiragana. */
function readCharacter(element) {
  const text = getTextContent(element);
  return (
    findCharacterByKana(text) ??
    getScriptCharacters('hiragana').find(character => getRomajiLabel(character) === text)
  );
}

export const getQuizCharacter = () => readCharacter(screen.getByTestId('quiz-prompt'));
export const getQuizOptions = () => screen.getAllByTestId('quiz-option').map(readCharacter);
export const getChatCharacter = () => readCharacter(screen.getByTestId('chat-prompt'));

export function getOptionButton({ correct }) {
  const expectedLabel = getRomajiLabel(getQuizCharacter());
  return screen
    .getAllByTestId('quiz-option')
    .find(button => (getRomajiLabel(readCharacter(button)) === expectedLabel) === correct);
}

export async function selectOption({ correct }) {
  await pressElement(getOptionButton({ correct }));
  await advanceTime(RECORD_DELAY_MS);
}

/** Answers one question for each of `results`, and returns the characters that were asked. */
export async function answerQuestions(results) {
  const characters = [];
  for (const correct of results) {
    characters.push(getQuizCharacter());
    await selectOption({ correct });
    await advanceTime(1000 - RECORD_DELAY_MS);
  }
  return characters;
}

export const answerCorrectly = questionCount => answerQuestions(Array(questionCount).fill(true));

export async function sendReply(text) {
  fireEvent.changeText(screen.getByTestId('chat-input'), text);
  await pressLabels('Send');
}

/** Sets the height that the keyboard leaves for the chat. */
export function resizeChat(height) {
  fireEvent(screen.getByTestId('chat-layout'), 'layout', { nativeEvent: { layout: { height } } });
}

export const MODE_CASES = [
  {
    mode: 'quiz',
    launchSession: launchQuiz,
    giveCorrectAnswer: () => selectOption({ correct: true }),
  },
  {
    mode: 'chat',
    launchSession: launchChat,
    giveCorrectAnswer: () => sendReply(getChatCharacter().kana),
  },
];
