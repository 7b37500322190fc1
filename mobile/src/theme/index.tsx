import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { palettes, type Palette, type Scheme } from './tokens';

const ForcedScheme = createContext<Scheme | undefined>(undefined);

const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value])));
const variables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ForcedScheme) ?? system;
}

/** Raw colours, for what takes no class: icons, gradients, charts. */
export const useColours = (): Palette => palettes[useScheme()];

/** Gives the colour classes their values: those of `scheme`, or of the scope around it. */
export function ThemeScope({ scheme, children }: { scheme?: Scheme; children: ReactNode }) {
  const inherited = useScheme();
  return (
    <ForcedScheme value={scheme ?? inherited}>
      <View className="flex-1" style={variables[scheme ?? inherited]}>
        {children}
      </View>
    </ForcedScheme>
  );
}
