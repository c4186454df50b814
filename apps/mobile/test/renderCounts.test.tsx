import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { App } from '../src/App';
import { getTextContent, pressElement, pressLabels } from './support/app';
import { advanceTime, device } from './support/device';
import { getChatCharacter, getOptionButton, sendReply } from './support/practice';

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

describe('a correct quiz answer', () => {
  beforeEach(() => launchProfiled('Quiz'));

  it('first renders only the selected option, in one commit', async () => {
    const button = getOptionButton({ correct: true });
    expect(await recordRenders(() => pressElement(button))).toEqual({
      commitCount: 1,
      renderedTexts: new Set([getTextContent(button)]),
    });
  });

  it('then renders only the changed stats, in one commit', async () => {
    await pressElement(getOptionButton({ correct: true }));
    expect(await recordRenders(() => advanceTime(999))).toEqual({
      commitCount: 1,
      renderedTexts: new Set(['1', '100%']),
    });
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
