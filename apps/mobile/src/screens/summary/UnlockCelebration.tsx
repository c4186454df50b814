import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { Heading } from '../../components/Heading';
import { KanaText } from '../../components/KanaText';
import { Mascot } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { getGroupCharacters, type Script } from '../../domain/characters';
import { UNLOCK_NOTE } from '../../domain/format';
import { useDependencies } from '../../hooks/useDependencies';
import { useColors } from '../../theme/ThemeProvider';

/** The tiles wait for the screen transition, then appear one after another. */
const FIRST_TILE_DELAY_MS = 400;
const TILE_STAGGER_MS = 35;

export function UnlockCelebration({ script }: { script: Script }) {
  const { GradientView } = useDependencies();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const characters = getGroupCharacters(script, 'dakuten');

  return (
    <View className="overflow-hidden rounded-b-sheet" style={{ paddingTop: insets.top }}>
      <StatusBar barStyle="light-content" />
      <GradientView
        colors={[colors.unlockGradientStart, colors.unlockGradientEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
      />
      <View className="items-center px-5 pb-6 pt-3">
        <AnimatedEntrance effect="zoom">
          <Mascot size={78} isSmiling />
        </AnimatedEntrance>
        <Heading variant="headline" color="onDarkFill" className="mt-1 text-center">
          {UNLOCK_NOTE}
        </Heading>
        <Text color="onDarkFill" className="text-center">
          {`${characters.length} new ${script} just joined your deck`}
        </Text>
        <View className="mt-4 w-[276px] flex-row flex-wrap justify-center gap-1.5">
          {characters.map(({ id, kana }, index) => (
            <AnimatedEntrance
              key={id}
              effect="reveal"
              delayMs={FIRST_TILE_DELAY_MS + index * TILE_STAGGER_MS}
            >
              <View className="min-h-[42px] w-[50px] items-center justify-center rounded-button bg-translucentTile">
                <KanaText size={25} color="onDarkFill">
                  {kana}
                </KanaText>
              </View>
            </AnimatedEntrance>
          ))}
        </View>
      </View>
    </View>
  );
}
