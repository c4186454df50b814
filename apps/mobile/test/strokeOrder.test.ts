import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Path, Text } from 'react-native-svg';

import { launchApp, pressLabels } from './support/app';
import { advanceTime } from './support/device';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function openStrokes({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await launchApp();
  await pressLabels('Progress', /^ぬ,/);
}

/** Whether each stroke is fully drawn. */
function getDrawnStates() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.testID === 'stroke')
    .map(({ props }) => props.jestAnimatedProps.value.strokeDashoffset === 0);
}

it('numbers the strokes', async () => {
  await openStrokes();
  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toEqual([1, 2]);
});

it('draws one stroke at a time', async () => {
  await openStrokes();
  await advanceTime(750);
  expect(getDrawnStates()).toEqual([true, false]);
  await advanceTime(600);
  expect(getDrawnStates()).toEqual([true, true]);
});

it('starts again on replay', async () => {
  await openStrokes();
  await advanceTime(2000);
  await pressLabels('Replay strokes');
  expect(getDrawnStates()).toEqual([false, false]);
});

it('shows every stroke at once under Reduce Motion', async () => {
  await openStrokes({ isMotionReduced: true });
  expect(getDrawnStates()).toEqual([true, true]);
});
