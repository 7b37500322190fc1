import { SVGRenderer } from 'echarts/renderers';
import { useRef } from 'react';
import { useEngine, type PlotProps } from './engine';

export default function Plot(props: PlotProps) {
  const host = useRef<HTMLDivElement>(null);
  useEngine(SVGRenderer, host, props);
  return <div ref={host} />;
}
