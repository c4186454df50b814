import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';

// Keep in step with docs/privacy.md, which lists every field.
const TOPICS = [
  {
    icon: Smartphone,
    title: 'Your progress stays with you',
    text: 'Your answers, records and settings live on this phone and in its own backup. What you type to Pochi is never sent to us.',
  },
  {
    icon: Activity,
    title: 'Diagnostics, unless you opt out',
    text: 'When a session ends: its mode, its script, and how many answers you gave and got right. When you unlock voiced characters: the script. If the app hits an error: what went wrong in our code.\n\nEach report has the app version, iOS or Android, and the hour. We delete it after 90 days. Turning off Share diagnostics also erases any that are waiting to be sent.',
  },
  {
    icon: MessageSquareText,
    title: 'Feedback, when you send it',
    text: 'Your message, the app version, and a random number that stops that one message arriving twice. We keep feedback until we delete it: to have a message removed, or to ask about this policy, send us another.',
  },
  {
    icon: Heart,
    title: 'Tips go through your app store',
    text: 'The app never sees your name or payment details.',
  },
  {
    icon: ShieldCheck,
    title: 'Nothing that identifies you',
    text: 'No device or advertising identifier, no location and no trackers. Our server uses your internet address only to limit spam, and never saves it.',
  },
];

export function PrivacyScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="What we collect" />} className="gap-5 px-5 pt-1">
      <View className="gap-1">
        <Text variant="headline">{'Very little, and none\nof it is linked to you.'}</Text>
        <Text color="muted">This is our whole privacy policy.</Text>
      </View>
      {TOPICS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3.5">
          <Icon icon={icon} />
          <View className="flex-1 gap-1">
            <Heading>{title}</Heading>
            <Text variant="detail" color="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
}
