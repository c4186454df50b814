import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { MascotAvatar } from '../../components/Mascot';
import { Screen } from '../../components/Screen';
import { PracticeHeader } from '../../containers/PracticeHeader';
import { StatsBar } from '../../containers/StatsBar';
import { usePracticeScreen } from '../../hooks/usePracticeScreen';
import { KeyboardNotice } from './KeyboardNotice';
import { MessageList } from './MessageList';
import { ReplyComposer } from './ReplyComposer';

/** The height that the header, the stats bar, a full hint and the composer need together. */
const MIN_REGULAR_CHAT_HEIGHT = 440;

function RegularHeader() {
  return (
    <View className="z-10">
      <PracticeHeader title="Pochi" avatar={<MascotAvatar size={36} />} />
      <View className="px-3.5">
        <StatsBar />
      </View>
    </View>
  );
}

function CompactHeader() {
  return (
    <View className="z-10 flex-row items-center pl-1.5 pr-3.5">
      <BackButton />
      <View className="flex-1">
        <StatsBar isCompact />
      </View>
    </View>
  );
}

export function ChatScreen() {
  const [isCompact, setIsCompact] = useState(false);
  const { fontScale } = useWindowDimensions();
  usePracticeScreen();

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setIsCompact(nativeEvent.layout.height / fontScale < MIN_REGULAR_CHAT_HEIGHT);
  }

  return (
    <Screen>
      <View className="flex-1" testID="chat-layout" onLayout={handleLayout}>
        {isCompact ? <CompactHeader /> : <RegularHeader />}
        {/* The negative margin lets messages scroll beneath the floating stats bar. */}
        <View className="-mt-5 flex-1">
          <MessageList isCompact={isCompact} />
        </View>
        <KeyboardNotice isCompact={isCompact} />
        <ReplyComposer />
      </View>
    </Screen>
  );
}
