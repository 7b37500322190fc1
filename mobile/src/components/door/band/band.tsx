import { BAND_LABELS } from '@doorplate/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useAnnouncement } from '@/hooks/door/use-announcement';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { useColours } from '@/theme';
import { DoorText } from '../door-text';
import { BandActions, type BandActionsProps } from './band-actions';
import { BandDetails } from './band-details';
import { BAND_LOOKS } from './band-looks';

// In ems: an average bold letter, and the icon with the gap after it.
const LETTER_WIDTH = 0.52;
const ICON_WIDTH = 1.2;
const LONGEST_LINE = 11;

export function Band(props: BandActionsProps) {
  const { view } = props;
  const { px, bandWidth, bandPadding, radius, short, portrait } = useDoorLayout();
  const { fill, ink, icon } = BAND_LOOKS[view.band.state];
  const label = BAND_LABELS[view.band.state];
  useAnnouncement(label);

  // As large as fits, to be read from down the corridor. Upright, a long label takes two lines.
  const wraps = portrait && label.length > LONGEST_LINE;
  const ems = (wraps ? LONGEST_LINE : label.length) * LETTER_WIDTH + ICON_WIDTH;
  const size = Math.floor(Math.min(px(short ? 68 : 100), (bandWidth - 2 * bandPadding) / ems));
  return (
    <View
      testID="band"
      className="flex-1"
      style={{ backgroundColor: useColours()[fill], borderRadius: radius, padding: bandPadding }}
    >
      <View
        role="status"
        className="flex-row items-center"
        style={{ gap: size * 0.25, marginTop: -size * 0.15 }}
      >
        <Icon glyph={icon} size={size * 0.9} tone={ink} />
        <DoorText
          size={size}
          weight="700"
          tone={ink}
          lines={2}
          allowFontScaling={false}
          className="shrink"
          style={wraps && { lineHeight: size * 1.15, marginVertical: size * 0.1 }}
        >
          {label}
        </DoorText>
      </View>
      <View
        className="flex-1 overflow-hidden"
        style={{ gap: px(4), paddingTop: short ? 0 : px(6) }}
      >
        <BandDetails view={view} ink={ink} />
      </View>
      <BandActions {...props} />
    </View>
  );
}
