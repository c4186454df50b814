import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { App } from '../src/App';
import { getTextContent, pressLabels } from './support/app';
import { advanceTime, device } from './support/device';
import { getChatCharacter, selectOption, sendReply } from './support/practice';

const onCommit = jest.fn();
const renderText = jest.spyOn(Text.prototype, 'render');

async function launchProfiled(modeLabel) {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App dependencies={device} />
    </Profiler>,
  );
  await pressLabels(modeLabel);
  await advanceTime(500);
}

async function recordRenders(action) {
  onCommit.mockClear();
  renderText.mockClear();
  await action();
  return {
    commitCount: onCommit.mock.calls.length,
    renderedTexts: new Set(renderText.mock.contexts.map(text => text.props.children)),
  };
}

it.each(['Quiz', 'Chat'])(
  'commits nothing between a prompt and its hint in %s',
  async modeLabel => {
    await launchProfiled(modeLabel);
    expect(await recordRenders(() => advanceTime(7499))).toMatchObject({ commitCount: 0 });
  },
);

it('renders only the options and the changed stats, in one commit, for a quiz answer', async () => {
  await launchProfiled('Quiz');
  const optionLabels = screen.getAllByTestId('quiz-option').map(getTextContent);
  expect(await recordRenders(() => selectOption({ correct: true }))).toEqual({
    commitCount: 1,
    renderedTexts: new Set(['1', '100%', ...optionLabels]),
  });
});

it('renders only the new bubbles, the closed prompt and the streak, in one commit, for a chat reply', async () => {
  await launchProfiled('Chat');
  await sendReply(getChatCharacter().kana);
  const { kana, romaji } = getChatCharacter();
  fireEvent.changeText(screen.getByTestId('chat-input'), kana);

  expect(await recordRenders(() => pressLabels('Send'))).toEqual({
    commitCount: 1,
    renderedTexts: new Set(['2', romaji, kana, getChatCharacter().romaji]),
  });
});

it('renders nothing in the thread for a keystroke', async () => {
  await launchProfiled('Chat');
  const typeKana = () => fireEvent.changeText(screen.getByTestId('chat-input'), 'か');
  expect((await recordRenders(typeKana)).renderedTexts).toEqual(new Set());
});
