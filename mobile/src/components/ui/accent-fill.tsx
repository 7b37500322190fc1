import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColours } from '@/theme';

/** The orange gradient, laid behind its parent's content. */
export function AccentFill({ radius }: { radius: number }) {
  const colours = useColours();
  return (
    <LinearGradient
      colors={[colours['accent-glow'], colours.accent]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
