import { lazy, Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useColours } from '@/theme';
import { optionFor, type ChartSpec, type Series } from './options';

// echarts is large, so the web app fetches it when the first chart is shown.
const Plot = lazy(() => import('./plot'));

function Legend({ series }: { series: Series[] }) {
  return (
    <View className="flex-row gap-4">
      {series.map(({ name, colour }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colour }} />
          <Text variant="small" tone="quiet">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `label` says in words what the picture shows. Keep `spec` the same between renders. */
export function Chart({ label, spec }: { label: string; spec: ChartSpec }) {
  const colours = useColours();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const option = useMemo(() => optionFor(spec, colours, width), [spec, colours, width]);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        className="grow"
        style={{ minHeight: spec.kind === 'bars' ? 38 * spec.categories.length : 180 }}
        // A hidden tab measures nothing, and its charts can stay as they are.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        <View style={StyleSheet.absoluteFill}>
          <Suspense>{width > 0 && <Plot option={option} width={width} height={height} />}</Suspense>
        </View>
      </View>
      {spec.series.length > 1 && <Legend series={spec.series} />}
    </>
  );
}
