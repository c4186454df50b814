import { screen } from '@testing-library/react-native';

import { launchApp, pressLabels } from './support/app';
import { launchChat, sendReply } from './support/practice';
import { seedAnswers } from './support/progress';

it('lists only the session’s pairs on the summary', async () => {
  seedAnswers('る', { answeredKana: 'ろ' });
  await launchChat('ぬ');
  await sendReply('め');
  await pressLabels('Finish');
  expect(screen.getByLabelText(/mixed up/)).toHaveAccessibleName(
    'Practise nu and me, mixed up once',
  );
});

it('adds up the sessions in Progress', async () => {
  seedAnswers('め', { answeredKana: 'ぬ' });
  seedAnswers('ぬぬ', { answeredKana: 'め', mode: 'chat' });
  await launchApp();
  await pressLabels('Progress');
  expect(screen.getByLabelText('Practise nu and me, mixed up 3 times')).toBeOnTheScreen();
});

it('drops a pair after five correct answers for each character', async () => {
  seedAnswers('ぬ', { answeredKana: 'め' });
  seedAnswers('めめめめめぬぬぬぬ');
  await launchChat('ぬ');
  await sendReply('ぬ');
  await pressLabels('Finish', 'Home', 'Progress');
  expect(screen.queryByText('Mix-ups')).toBeNull();
});

it('explains a classic pair in its sheet', async () => {
  seedAnswers('シ', { answeredKana: 'ツ' });
  await launchApp();
  await pressLabels('Katakana', 'Progress', /^Practise shi and tsu/);
  expect(screen.getByText(/^In シ the strokes line up on the left/)).toBeOnTheScreen();
});
