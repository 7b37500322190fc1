import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent, TooltipComponent } from 'echarts/components';
import * as echarts from 'echarts/core';
import { useEffect, useRef, type RefObject } from 'react';

type Renderer = Parameters<typeof echarts.use>[0];

export interface PlotProps {
  option: echarts.EChartsCoreOption;
  width: number;
  height: number;
}

/** Keeps a chart drawn in the host, with only the parts of echarts that we use. */
export function useEngine(
  renderer: Renderer,
  host: RefObject<HTMLElement | null>,
  { option, width, height }: PlotProps,
) {
  const chart = useRef<echarts.ECharts>(null);
  useEffect(() => {
    const { use: install } = echarts;
    install([BarChart, LineChart, GridComponent, TooltipComponent]);
    install(renderer);
    const drawn = echarts.init(host.current, null, { renderer: 'svg', width, height });
    chart.current = drawn;
    return () => drawn.dispose();
  }, [renderer, host, width, height]);
  useEffect(() => chart.current?.setOption(option, { notMerge: true }), [option, width, height]);
  return chart;
}
