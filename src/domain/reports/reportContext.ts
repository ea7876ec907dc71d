import type { Country } from '@/constants/countries';
import type { IsoDate } from '@/domain/dates/calendar';
import type { Owner, Property } from '@/lib/api/types';

/** What an accounting export needs to name its rows. */
export interface ReportContext {
  ownersById: ReadonlyMap<string, Owner>;
  propertiesById: ReadonlyMap<string, Property>;
  country: Country;
  today: IsoDate;
}
