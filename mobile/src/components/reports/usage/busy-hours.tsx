import { formatTime, HOUR, type OrganisationSettings } from '@doorplate/core';
import type { HourUsage } from '@doorplate/core/usage';
import { useState } from 'react';
import { View } from 'react-native';
import { useOrganisation } from '@/components/admin/organisation';
import { DAY_NAMES } from '@/components/admin/wording';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { percent, whole } from '../format';
import { useLayout } from '../use-layout';
import { Panel } from './panel';

// One for each fifth. The gap before the last keeps text readable on all of them, also in the dark.
const SHADES = [0.08, 0.22, 0.42, 0.64, 1];
/** Outside working hours, an hour needs this much use to earn its row and column. */
const NOTABLE = 0.02;
const MOST_COLUMNS_WITH_NUMBERS = 12;

const shareOf = (cell: HourUsage) => cell.utilisation ?? 0;

function gridOf(cells: HourUsage[], { workStart, workEnd, workDays }: OrganisationSettings) {
  const clockOf = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  const isWorking = ({ weekday, hour }: HourUsage) =>
    workDays.includes(weekday) && clockOf(hour) < workEnd && workStart < clockOf(hour + 1);
  const wanted = cells.filter((cell) => isWorking(cell) || shareOf(cell) >= NOTABLE);
  const hours = wanted.map(({ hour }) => hour);
  const [first, last] = [Math.min(...hours), Math.max(...hours)];
  return [...new Set(wanted.map(({ weekday }) => weekday))].map((weekday) => ({
    weekday,
    cells: cells.filter(
      (each) => each.weekday === weekday && each.hour >= first && each.hour <= last,
    ),
  }));
}

export function BusyHours({ cells, onExplain }: { cells: HourUsage[]; onExplain: () => void }) {
  const settings = useOrganisation();
  const { isPhone } = useLayout();
  const [tapped, setTapped] = useState<HourUsage>();
  const rows = gridOf(cells, settings);
  const columns = rows[0]?.cells.map(({ hour }) => hour) ?? [];
  const isRoomy = columns.length <= MOST_COLUMNS_WITH_NUMBERS;
  const chosen = cells.find(
    (each) => each.weekday === tapped?.weekday && each.hour === tapped.hour,
  );
  const busiest = cells.reduce((most, cell) => (shareOf(cell) > shareOf(most) ? cell : most));

  const nameOf = ({ weekday, hour }: HourUsage) =>
    `${DAY_NAMES[weekday - 1]} ${formatTime(hour * HOUR, { ...settings, timezone: 'UTC' })}`;
  const inFull = (cell: HourUsage) =>
    `${nameOf(cell)}: ${whole(cell.usedMinutes)} of ${whole(cell.roomMinutes)} minutes, ${percent(cell.utilisation)}`;
  const peak =
    shareOf(busiest) > 0
      ? `Busiest on ${nameOf(busiest)}: ${percent(busiest.utilisation)} in use`
      : 'No room was used in this period';

  return (
    <Panel title="Busy hours" note={chosen ? inFull(chosen) : peak} onExplain={onExplain}>
      <View className="grow gap-[3px]">
        {rows.map((row) => (
          <View key={row.weekday} className="grow flex-row gap-[3px]">
            <Text
              variant="custom"
              tone="quiet"
              maxFontSizeMultiplier={1.2}
              className="w-8 self-center text-[12px]"
            >
              {DAY_NAMES[row.weekday - 1]}
            </Text>
            {row.cells.map((cell) => {
              const shade = SHADES[Math.floor(Math.round(shareOf(cell) * 100) / 20)] ?? 1;
              return (
                <Touchable
                  key={cell.hour}
                  label={inFull(cell)}
                  onPress={() => setTapped(cell === chosen ? undefined : cell)}
                  className={`min-h-8 flex-1 items-center justify-center overflow-hidden rounded-md ${cell === chosen ? 'border-2 border-ink' : ''}`}
                >
                  <View
                    className={`absolute inset-0 ${shareOf(cell) > 0 ? 'bg-accent' : 'bg-raised'}`}
                    style={{ opacity: shareOf(cell) > 0 ? shade : 1 }}
                  />
                  {isRoomy && shareOf(cell) > 0 && (
                    <Text
                      variant="custom"
                      tone={shade === 1 ? 'night' : 'ink'}
                      maxFontSizeMultiplier={1.2}
                      className="text-[11px] font-medium"
                    >
                      {whole(shareOf(cell) * 100)}
                      {!isPhone && '%'}
                    </Text>
                  )}
                </Touchable>
              );
            })}
          </View>
        ))}
        <View aria-hidden className="flex-row gap-[3px] pl-[35px] pt-1">
          {columns.map((hour, index) => (
            <View key={hour} className="flex-1 items-center">
              <Text
                variant="custom"
                tone="quiet"
                maxFontSizeMultiplier={1.2}
                className="w-6 text-center text-[12px]"
              >
                {(isRoomy || index % 3 === 0) &&
                  (settings.clockHours === 12 ? hour % 12 || 12 : hour)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Panel>
  );
}
