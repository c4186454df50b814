import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenFooter } from '../../components/ScreenFooter';

export function ErrorScreen({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Screen>
      <ScreenBody className="justify-center">
        <MascotMessage
          title="Something went wrong"
          description="Sorry, I tripped over something. Your saved progress is safe."
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Back to Home" onPress={onDismiss} />
      </ScreenFooter>
    </Screen>
  );
}
