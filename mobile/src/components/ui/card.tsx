import { View, type ViewProps } from 'react-native';
import { radii, shadows } from '@/theme/tokens';
import { AccentFill } from './accent-fill';

export function Card({ className = 'p-5', style, ...rest }: ViewProps) {
  return (
    <View
      className={`rounded-card border border-line bg-card ${className}`}
      style={[{ boxShadow: shadows.card }, style]}
      {...rest}
    />
  );
}

/** Text on it takes the `night` tone. */
export function GradientCard({ className = 'p-5', style, children, ...rest }: ViewProps) {
  return (
    <View
      className={`rounded-card ${className}`}
      style={[{ boxShadow: shadows.accent }, style]}
      {...rest}
    >
      <AccentFill radius={radii.card} />
      {children}
    </View>
  );
}
