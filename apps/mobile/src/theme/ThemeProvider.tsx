import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { type Colors, colorSchemes } from './tokens';

const SCHEME_VARIABLES = { light: vars(colorSchemes.light), dark: vars(colorSchemes.dark) };

const ColorsContext = createContext(colorSchemes.light);

/** For what a className cannot colour: text, icons, SVG and gradients. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorsContext value={colorSchemes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1" style={SCHEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorsContext>
  );
}
