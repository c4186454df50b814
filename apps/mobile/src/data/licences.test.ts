import appManifest from '../../package.json';
import { entries, texts } from './licences.json';

const getNames = group => entries.filter(entry => entry.group === group).map(({ name }) => name);

// After a change of dependencies, run `npm run content -w apps/mobile`.
describe('licences.json', () => {
  it('lists exactly the third-party runtime dependencies as software', () => {
    const expectedNames = Object.keys(appManifest.dependencies).filter(
      name => !name.startsWith('@pochikana/'),
    );

    expect(getNames('software')).toEqual(expectedNames);
  });

  it.each(['Pretendard', 'Klee One', 'KanjiVG'])('lists %s as content', name => {
    expect(getNames('content')).toContain(name);
  });

  it('has a copyright notice in every entry', () => {
    expect(entries.filter(({ copyright }) => !/^Copyright .*\w/.test(copyright))).toEqual([]);
  });

  it('has one text for each licence in use', () => {
    expect(new Set(Object.keys(texts))).toEqual(new Set(entries.map(({ licence }) => licence)));
  });

  it.each(Object.keys(texts))('has no line break inside a paragraph of %s', licence => {
    expect(texts[licence]).not.toMatch(/[^\n]\n[^\n]/);
  });
});
