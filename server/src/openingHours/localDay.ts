import { MS_PER_DAY } from './localTime';

/** A calendar day on a restaurant's wall clock. */
export interface LocalDay {
  /** Days since 1970-01-01. */
  epochDay: number;
  /** 0 is Monday and 6 is Sunday. */
  weekday: number;
  /** YYYY-MM-DD */
  isoDate: string;
}

const localDaysByEpochDay = new Map<number, LocalDay>();

export function getLocalDay(epochDay: number): LocalDay {
  let localDay = localDaysByEpochDay.get(epochDay);
  if (!localDay) {
    const date = new Date(epochDay * MS_PER_DAY);
    localDay = {
      epochDay,
      weekday: (date.getUTCDay() + 6) % 7,
      isoDate: date.toISOString().slice(0, 10),
    };
    localDaysByEpochDay.set(epochDay, localDay);
  }
  return localDay;
}
