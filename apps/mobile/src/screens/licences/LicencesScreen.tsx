import { LinkItem } from '../../components/LinkItem';
import { ListGroup } from '../../components/ListGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import licences from '../../data/licences.json';
import type { ScreenProps } from '../../navigation/routes';

const GROUP_TITLES = { content: 'Fonts, strokes and icons', software: 'Software' };

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Licences" />}>
      <Text color="muted" className="px-5">
        Pochikana is built on other people’s generous work. Stroke order comes from KanjiVG by
        Ulrich Apel, under CC BY-SA 3.0.
      </Text>
      {Object.entries(GROUP_TITLES).map(([group, title]) => (
        <ListGroup key={group} title={title}>
          {licences.entries
            .filter(entry => entry.group === group)
            .map(entry => (
              <LinkItem
                key={entry.name}
                title={entry.name}
                description={entry.licence}
                onPress={() => navigation.navigate('Licence', entry)}
              />
            ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
