import { useState } from 'react';
import { Platform, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { isResetConfirmed, RESET_CONFIRMATION } from '../../domain/reset';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useProgressStore, useSnackbarStore } from '../../store/storeHooks';

const FIELD_LABEL = `Type ${RESET_CONFIRMATION} to confirm`;

/** The learner's keyboard may be Japanese. These types switch it to Latin letters. */
const LATIN_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

export function ResetSheet({ navigation }: ScreenProps<'Reset'>) {
  const resetProgress = useProgressStore(state => state.resetProgress);
  const showSnackbar = useSnackbarStore(state => state.showSnackbar);
  const isShortScreen = useIsShortScreen();
  const [isConfirmed, setIsConfirmed] = useState(false);

  function handleReset() {
    if (resetProgress()) {
      showSnackbar({ type: 'success', text: 'Progress reset. A fresh start!' });
      navigation.reset({ routes: [{ name: 'Home' }] });
    }
  }

  return (
    <BottomSheet>
      <ScreenBody className="gap-1.5 px-5">
        <Heading variant="title">Reset all progress?</Heading>
        <Text color="muted">
          This deletes your stats, records, sessions and unlocks for both scripts. Your settings
          stay. It can’t be undone.
        </Text>
      </ScreenBody>
      <View className="gap-1.5 px-5 pt-2">
        <Text variant="caption" color="muted">
          {FIELD_LABEL}
        </Text>
        <TextField
          aria-label={FIELD_LABEL}
          // On a short screen, the keyboard would hide the warning before it is read.
          autoFocus={!isShortScreen}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType={LATIN_KEYBOARD_TYPE}
          onChangeText={text => setIsConfirmed(isResetConfirmed(text))}
          className="min-h-[52px] rounded-button py-2"
        />
      </View>
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button
            label="Cancel"
            variant="secondary"
            className="flex-1"
            onPress={() => navigation.goBack()}
          />
          <Button
            label="Reset"
            variant="destructive"
            isDisabled={!isConfirmed}
            className="flex-1"
            onPress={handleReset}
          />
        </View>
      </ScreenFooter>
    </BottomSheet>
  );
}
