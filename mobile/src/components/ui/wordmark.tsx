import { Text } from './text';

export function Wordmark({ size = 34 }: { size?: number }) {
  const style = { fontSize: size, fontWeight: '800', letterSpacing: -size / 32 } as const;
  return (
    <Text variant="custom" style={style}>
      door
      <Text variant="custom" tone="accent-ink" style={style}>
        plate
      </Text>
    </Text>
  );
}
