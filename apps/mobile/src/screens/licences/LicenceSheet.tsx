import { BottomSheet } from '../../components/BottomSheet';
import { Heading } from '../../components/Heading';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import licences from '../../data/licences.json';
import type { ScreenProps } from '../../navigation/routes';

const LICENCE_TEXTS: Record<string, string> = licences.texts;

export function LicenceSheet({ route }: ScreenProps<'Licence'>) {
  const { name, copyright, licence } = route.params;
  return (
    <BottomSheet>
      <ScreenBody className="gap-2.5 px-5">
        <Heading variant="title">{name}</Heading>
        <Text>{copyright}</Text>
        <Text variant="caption" color="muted">
          {LICENCE_TEXTS[licence]}
        </Text>
      </ScreenBody>
    </BottomSheet>
  );
}
