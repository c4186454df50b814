import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet, useColorScheme } from 'react-native';
import ts from 'typescript';

import { ThemeProvider } from '../src/theme/ThemeProvider';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** The words of every string under an attribute, property, variable or function named *className. */
function collectClassNames(node, isInClassName = false) {
  const isString = ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node);
  if (isString) {
    const isComparisonOperand = ts.isBinaryExpression(node.parent);
    return isInClassName && !isComparisonOperand ? (node.text.match(/\S+/g) ?? []) : [];
  }
  const isClassName = /className$/i.test(node.name?.text ?? '');
  return node
    .getChildren()
    .flatMap(child => collectClassNames(child, isInClassName || isClassName));
}

const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(fileName => fileName.endsWith('.tsx'))
  .flatMap(fileName => {
    const sourceText = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    return collectClassNames(
      ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true),
    );
  });

function getPressedStyle(className) {
  render(
    <ThemeProvider>
      <Pressable testID="styled" className={className} />
    </ThemeProvider>,
  );
  fireEvent(screen.getByTestId('styled'), 'pressIn');
  return StyleSheet.flatten(screen.getByTestId('styled').props.style) ?? {};
}

it('yields a native style for every class in the source', () => {
  const unstyledClassNames = [...new Set(classNames)].filter(className =>
    Object.values(getPressedStyle(className)).every(value => value === undefined),
  );
  expect(classNames).toContain('active:bg-surfaceMuted');
  expect(unstyledClassNames).toEqual([]);
});

it.each([
  ['dark', '#45C088'],
  ['light', '#12804F'],
])('resolves a colour class for the %s scheme', (scheme, backgroundColor) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  expect(getPressedStyle('bg-primary')).toEqual({ backgroundColor });
});
