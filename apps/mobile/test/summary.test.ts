import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { pressLabels } from './support/app';
import { advanceTime, device } from './support/device';
import {
  answerCorrectly,
  answerQuestions,
  launchChat,
  launchQuiz,
  sendReply,
} from './support/practice';
import { seedAnswers } from './support/progress';

it('shows the answers, the accuracy and the best streak', async () => {
  await launchQuiz();
  await answerQuestions([true, true, false, true]);
  await pressLabels('Finish');
  expect(screen.getByLabelText('Answers: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 2')).toBeOnTheScreen();
});

it('lists new best times, but not baselines', async () => {
  seedAnswers('ぬ');
  await launchQuiz('ぬ');
  await advanceTime(900);
  await answerCorrectly(2);
  await pressLabels('Finish');
  expect(screen.getByTestId('summary-best-time')).toHaveTextContent('ぬ0.9 s');
});

it('has a state of its own for a session without answers', async () => {
  await launchQuiz();
  await pressLabels('Finish');
  expect(screen.getByText('No answers this time')).toBeOnTheScreen();
  expect(screen.queryByText('Accuracy')).toBeNull();
});

describe('"Go again" after a chat', () => {
  beforeEach(async () => {
    await launchChat('か');
    await sendReply('か');
    await pressLabels('Finish', 'Go again');
  });

  it('opens a chat with a new thread', () => {
    expect(screen.getByTestId('chat-prompt')).toBeOnTheScreen();
    expect(screen.queryByTestId('chat-reply-correct')).toBeNull();
  });

  it('resets the stats bar', () => {
    expect(screen.getByTestId('stats-accuracy')).toHaveTextContent('–');
  });
});

it('leads to a Home that includes the session', async () => {
  await launchQuiz();
  await answerCorrectly(2);
  await pressLabels('Finish', 'Home');
  expect(screen.getByLabelText('Give 150 answers: 2 of 150')).toBeOnTheScreen();
});

describe('after an unlock', () => {
  beforeEach(async () => {
    seedProfile(device.progressStorage, 'almost-unlocked');
    await launchQuiz();
    await advanceTime(3000);
    await answerCorrectly(1);
    await pressLabels('Finish');
  });

  it('shows the 25 new characters', () => {
    expect(screen.getAllByText(/^[が-ぽ]$/)).toHaveLength(25);
  });

  it('omits the unlock from the next summary', async () => {
    await pressLabels('Go again');
    await answerCorrectly(1);
    await pressLabels('Finish');
    expect(screen.getByText('Nicely done')).toBeOnTheScreen();
  });
});
