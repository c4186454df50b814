import { LinkItem } from '../../components/LinkItem';
import { ListGroup } from '../../components/ListGroup';
import { ListItem } from '../../components/ListItem';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwitchItem } from '../../components/SwitchItem';
import { Text } from '../../components/Text';
import { HINT_DELAY_MS } from '../../domain/attempt';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { useSettingsStore } from '../../store/storeHooks';
import { DirectionItem } from './DirectionItem';
import { SpeechItem } from './SpeechItem';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useDependencies();
  const settings = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <ListGroup title="Practice">
        <DirectionItem />
        <ListItem
          title="Hint delay"
          description="Hints never count against you"
          value={`${HINT_DELAY_MS / 1000} s`}
        />
        <SwitchItem
          title="Haptics"
          isOn={settings.haptics}
          onChange={haptics => updateSettings({ haptics })}
        />
        <SpeechItem />
      </ListGroup>
      <ListGroup title="Privacy">
        <SwitchItem
          title="Share diagnostics"
          description="Crashes and usage, never linked to you"
          isOn={settings.diagnostics}
          onChange={diagnostics => updateSettings({ diagnostics })}
        />
        <LinkItem title="What we collect" onPress={() => navigation.navigate('Privacy')} />
      </ListGroup>
      <ListGroup title="Support">
        <LinkItem
          title="Add a Japanese keyboard"
          onPress={() => navigation.navigate('KeyboardHelp')}
        />
        <LinkItem title="Send feedback" onPress={() => navigation.navigate('Feedback')} />
        <LinkItem title="Tip jar" onPress={() => navigation.navigate('TipJar')} />
        <LinkItem title="Licences" onPress={() => navigation.navigate('Licences')} />
      </ListGroup>
      <Text variant="caption" color="muted" className="pt-5 text-center">
        {`Pochikana ${appVersion}`}
      </Text>
    </ScrollScreen>
  );
}
