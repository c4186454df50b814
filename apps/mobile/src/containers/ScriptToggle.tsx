import { type Segment, SegmentedControl } from '../components/SegmentedControl';
import { getCharacter, type Script, SCRIPTS } from '../domain/characters';
import { SCRIPT_NAMES } from '../domain/format';
import { useProgressStore } from '../store/storeHooks';

const SEGMENTS: Segment<Script>[] = SCRIPTS.map(script => ({
  value: script,
  label: SCRIPT_NAMES[script],
  kana: getCharacter(`${script}-a`).kana,
  testID: `script-${script}`,
}));

export function ScriptToggle() {
  const selectedScript = useProgressStore(state => state.selectedScript);
  const selectScript = useProgressStore(state => state.selectScript);
  return (
    <SegmentedControl
      aria-label="Script"
      segments={SEGMENTS}
      selectedValue={selectedScript}
      onSelect={selectScript}
    />
  );
}
