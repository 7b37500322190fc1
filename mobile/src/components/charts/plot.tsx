import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useEngine, type PlotProps } from './engine';

export default function Plot(props: PlotProps) {
  const host = useRef<HTMLElement>(null);
  const chart = useEngine(SVGRenderer, host, props);
  // The library's own gestures would keep the page from scrolling under a finger.
  return (
    <Pressable
      accessible={false}
      testID="plot"
      onPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
        chart.current?.dispatchAction({ type: 'showTip', x, y })
      }
    >
      <View pointerEvents="none">
        <SvgChart ref={host} handleGesture={false} />
      </View>
    </Pressable>
  );
}
