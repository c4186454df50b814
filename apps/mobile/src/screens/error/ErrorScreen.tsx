import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ErrorScreen({ onDismiss }: { onDismiss: () => void }) {
  return (
    <ScrollScreen
      footer={<Button label="Back to Home" onPress={onDismiss} />}
      className="justify-center"
    >
      <MascotMessage
        title="Something went wrong"
        description="Sorry, I tripped over something. Your saved progress is safe."
      />
    </ScrollScreen>
  );
}
