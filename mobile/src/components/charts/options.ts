import type { EChartsOption } from 'echarts';
import { Platform } from 'react-native';
import type { Palette } from '@/theme/tokens';

export interface Series {
  name: string;
  colour: string;
  values: (number | null)[];
}

export interface ChartSpec {
  kind: 'line' | 'columns' | 'bars';
  categories: string[];
  series: Series[];
  format: (value: number) => string;
  /** The value axis runs to here, unless the data goes further. */
  fullScale?: number;
  /** What a tap on a category says. */
  explain: (index: number) => string;
}

const FONT = {
  fontSize: 12,
  // What the app's other text gets.
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
    ios: 'System',
    default: 'sans-serif',
  }),
};
const FEW_POINTS = 31;
const ROOM_FOR_A_VALUE = 44;

function seriesOf(spec: ChartSpec, series: Series, colours: Palette, showsValues: boolean) {
  const { name, colour: color, values: data } = series;
  const shared = { name, color, data, emphasis: { disabled: true } };
  if (spec.kind === 'line') {
    const fade = [
      { offset: 0, color: `${color}4d` },
      { offset: 1, color: `${color}05` },
    ];
    return {
      ...shared,
      type: 'line' as const,
      symbol: 'circle',
      symbolSize: 6,
      showSymbol: data.length <= FEW_POINTS,
      showAllSymbol: true,
      lineStyle: { width: data.length <= 3 * FEW_POINTS ? 2.5 : 1.25, join: 'round' as const },
      areaStyle: {
        opacity: 1,
        color: { type: 'linear' as const, x: 0, y: 0, x2: 0, y2: 1, colorStops: fade },
      },
    };
  }
  const lying = spec.kind === 'bars';
  return {
    ...shared,
    type: 'bar' as const,
    barMaxWidth: lying ? 12 : 48,
    barGap: '15%',
    barCategoryGap: '25%',
    itemStyle: { borderRadius: lying ? [0, 4, 4, 0] : [5, 5, 0, 0] },
    label: {
      ...FONT,
      show: showsValues,
      position: lying ? ('right' as const) : ('top' as const),
      color: colours.ink,
      formatter: ({ value }: { value: unknown }) => spec.format(Number(value)),
    },
  };
}

export function optionFor(spec: ChartSpec, colours: Palette, width: number): EChartsOption {
  const { kind, categories, series, fullScale } = spec;
  const lying = kind === 'bars';
  const hasRoom = categories.length * series.length * ROOM_FOR_A_VALUE < width;
  const showsValues = lying || (kind === 'columns' && hasRoom);
  const text = { ...FONT, color: colours.quiet };
  const fitsScale = series.every(({ values }) =>
    values.every((each) => (each ?? 0) <= (fullScale ?? -1)),
  );
  const categoryAxis = {
    type: 'category' as const,
    data: categories,
    inverse: lying,
    boundaryGap: kind !== 'line' || categories.length === 1,
    axisLine: { lineStyle: { color: colours.line } },
    axisTick: { show: false },
    axisLabel: lying
      ? { ...text, interval: 0, width: width / 3.5, overflow: 'truncate' as const }
      : { ...text, hideOverlap: true, margin: 10, padding: [0, 8] },
  };
  const valueAxis = {
    type: 'value' as const,
    show: !showsValues,
    min: 0,
    ...(fitsScale && fullScale ? { max: fullScale, interval: fullScale / 4 } : { splitNumber: 4 }),
    ...(showsValues && { max: ({ max }: { max: number }) => max || 1 }),
    axisLabel: { ...text, formatter: spec.format },
    splitLine: { lineStyle: { color: colours.line, type: 'dashed' as const } },
  };
  return {
    animation: false,
    grid: { left: 0, right: lying ? 56 : 4, top: lying ? 0 : showsValues ? 24 : 8, bottom: 0 },
    xAxis: lying ? valueAxis : categoryAxis,
    yAxis: lying ? categoryAxis : valueAxis,
    series: series.map((each) => seriesOf(spec, each, colours, showsValues)),
    tooltip: {
      trigger: 'axis',
      // Drawn as text in the chart itself, so a room's name is never read as HTML.
      renderMode: 'richText',
      confine: true,
      padding: 10,
      borderWidth: 0,
      borderRadius: 10,
      backgroundColor: colours.ink,
      textStyle: { ...FONT, fontSize: 13, color: colours.page },
      axisPointer: {
        type: kind === 'line' ? 'line' : 'shadow',
        lineStyle: { color: colours.edge },
      },
      formatter: (points) => spec.explain([points].flat()[0]?.dataIndex ?? 0),
    },
  };
}
