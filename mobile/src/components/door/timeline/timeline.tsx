import { formatTime, HOUR, MINUTE } from '@doorplate/core';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import type { DoorView } from '@/stores/door/door-view';
import { DoorText, PanelLabel } from '../door-text';
import { planDay } from './day-plan';
import { TimelineBlock } from './timeline-block';

const SHORTEST_LABELLED = 15 * MINUTE;

export function Timeline({ view }: { view: DoorView }) {
  const { px, radius } = useDoorLayout();
  const [height, setHeight] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const { schedule, minute } = view;
  const { start, end, hours, blocks } = planDay(schedule, minute);

  const size = px(14, 12);
  const inset = size;
  const gutter = size * (schedule.settings.clockHours === 12 ? 4 : 3.5);
  // The whole day if it fits. Otherwise tall enough to label its short meetings, and it scrolls.
  const lengths = blocks.filter((each) => each.end > minute).map((each) => each.end - each.start);
  const shortest = Math.max(SHORTEST_LABELLED, Math.min(HOUR, ...lengths));
  const scale = Math.max((height - 2 * inset) / (end - start), (size * 1.25 + 4) / shortest);
  const topOf = (instant: number) => inset + (instant - start) * scale;

  const fullHeight = topOf(end) + inset;
  const followNow = Math.max(0, Math.min(topOf(minute) - height / 4, fullHeight - height));
  useEffect(() => {
    scroller.current?.scrollTo({ y: followNow, animated: false });
  }, [followNow, minute]);

  return (
    <View
      testID="timeline"
      className="flex-1 overflow-hidden bg-card"
      style={{ borderRadius: radius, padding: px(16, 12), paddingBottom: px(8), gap: px(4) }}
    >
      <PanelLabel size={size}>Today</PanelLabel>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label="Today’s bookings"
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        contentContainerStyle={{ height: fullHeight }}
      >
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            className="absolute inset-x-0 flex-row items-center"
            style={{ top: topOf(hour) - size, height: 2 * size }}
          >
            <DoorText size={size} tone="quiet" allowFontScaling={false} style={{ width: gutter }}>
              {formatTime(hour, schedule.settings).replace(':00 ', ' ')}
            </DoorText>
            <View className="h-px flex-1 bg-line" />
          </View>
        ))}
        {/* Behind the bookings, so that it strikes out no title. */}
        <View
          className="absolute right-0 h-2.5 flex-row items-center"
          style={{ top: topOf(minute) - 5, left: gutter - 6 }}
        >
          <View className="h-2.5 w-2.5 rounded-full bg-white" />
          <View className="h-0.5 flex-1 bg-white" />
        </View>
        <View className="absolute inset-y-0 right-1.5" style={{ left: gutter + 8 }}>
          {blocks.map((block) => (
            <TimelineBlock
              key={block.booking.id}
              block={block}
              view={view}
              top={topOf(block.start)}
              height={(block.end - block.start) * scale}
              visibleFrom={followNow}
              size={size}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
