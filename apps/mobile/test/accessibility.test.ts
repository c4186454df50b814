import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { seedProfile } from '../dev/samples/profiles';
import { getTextContent, launchApp, pressLabels } from './support/app';
import { advanceTime, device, setFontScale } from './support/device';

/** Text of this size is already 200% of body text, and need not grow. */
const LARGE_FONT_SIZE = 30;

const SCREEN_PATHS = {
  Home: [],
  Quiz: ['Quiz'],
  Chat: ['Chat'],
  Summary: ['Quiz', 'Finish'],
  Progress: ['Progress'],
  'Progress while selecting': ['Progress', 'Select'],
  Character: ['Progress', /^ぬ,/],
  Focus: [/^Practise the last/],
  Reset: ['Progress', 'Reset progress'],
  Settings: ['Settings'],
  KeyboardHelp: ['Settings', 'Add a Japanese keyboard'],
  Feedback: ['Settings', 'Send feedback'],
  TipJar: ['Settings', 'Tip jar'],
  Privacy: ['Settings', 'What we collect'],
  Licence: ['Settings', 'Licences', 'KanjiVG'],
};

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};
const findHostElements = predicate =>
  screen.UNSAFE_root.findAll(element => typeof element.type === 'string' && predicate(element));

function hasFixedHeight(element) {
  const { height, maxHeight } = getStyle(element);
  return (
    typeof (height ?? maxHeight) === 'number' || (element.parent && hasFixedHeight(element.parent))
  );
}

function isScalingLimited(text) {
  const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = text.props;
  const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
  return maxScale < 2 && getStyle(text).fontSize * maxScale < LARGE_FONT_SIZE;
}

describe.each(Object.entries(SCREEN_PATHS))('%s', (_name, labels) => {
  beforeEach(async () => {
    setFontScale(2);
    device.keyboardLanguageReader.languageTag = 'en-GB';
    seedProfile(device.progressStorage, 'learning');
    await launchApp();
    await pressLabels(...labels);
    // Hints and prices appear after a delay.
    await advanceTime(8000);
  });

  it('gives every control a role and a label', () => {
    const controls = findHostElements(({ type, props }) => type === 'TextInput' || props.onClick);
    const incompleteControls = controls.filter(
      ({ type, props }) =>
        !(type === 'TextInput' || props.role) || !(props.accessibilityLabel ?? props['aria-label']),
    );
    expect(controls).not.toHaveLength(0);
    expect(incompleteControls.map(getTextContent)).toEqual([]);
  });

  it('lets all text outside illustrations scale to 200%', () => {
    const limitedTexts = findHostElements(
      element =>
        element.type === 'Text' && isScalingLimited(element) && !isHiddenFromAccessibility(element),
    );
    expect(limitedTexts.map(getTextContent)).toEqual([]);
  });

  it('puts no scaling text inside a fixed height', () => {
    const clippedTexts = findHostElements(
      element =>
        element.type === 'Text' &&
        element.props.allowFontScaling !== false &&
        hasFixedHeight(element),
    );
    expect(clippedTexts.map(getTextContent)).toEqual([]);
  });
});
