import { formatTime, type ClockStyle, type EndChoice } from '@doorplate/core';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/touchable';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { DoorText } from '../door-text';

interface Props {
  choices: EndChoice[];
  style: ClockStyle;
  /** '+' for an extension. */
  sign?: string;
  /** Leave it out if a tile acts at once. */
  selected?: EndChoice;
  held: boolean;
  onChoose: (choice: EndChoice) => void;
}

export function ChoiceTiles({ choices, style, sign = '', selected, held, onChoose }: Props) {
  const { narrow, short } = useDoorLayout();
  return (
    <View
      role={selected ? 'radiogroup' : 'group'}
      aria-label="Length"
      className="flex-row flex-wrap gap-3"
    >
      {choices.map((choice) => {
        const time = formatTime(choice.end, style);
        const length = `${sign}${choice.minutes} min`;
        const [main, detail] = choice.capped
          ? [`Until ${time}`, length]
          : [length, choice.fits ? `until ${time}` : 'booked'];
        const chosen = choice === selected;
        const surface = chosen ? 'border-green-400 bg-vacant' : 'border-edge bg-raised';
        return (
          <Touchable
            key={choice.minutes}
            label={`${main}, ${detail}`}
            {...(selected && { role: 'radio', 'aria-checked': chosen })}
            disabled={!choice.fits || held}
            onPress={() => onChoose(choice)}
            className={`grow items-center justify-center rounded-card border-2 ${choice.fits ? surface : 'border-dashed border-line'}`}
            style={{ flexBasis: narrow ? '40%' : 0, minHeight: short || narrow ? 76 : 104 }}
          >
            <DoorText
              size={short || narrow ? 24 : 30}
              weight="700"
              tone={choice.fits ? 'white' : 'edge'}
            >
              {main}
            </DoorText>
            <DoorText size={17} tone={choice.fits ? 'white' : 'quiet'}>
              {detail}
            </DoorText>
          </Touchable>
        );
      })}
    </View>
  );
}
