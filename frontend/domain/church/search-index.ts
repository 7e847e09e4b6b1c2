import { t } from '../../locales/i18n';
import { type Commemoration, listCommemorations } from './commemorations';
import { getCopticJulianDay, getCopticMonthLength } from './coptic-date';
import { COPTIC_MONTHS } from './coptic-months';
import { type Feast, FEASTS, hasMarker, listFeastDays } from './feasts';
import { listSpellings, splitWords } from './search-words';
import { listSeasons, type Season, type SeasonId } from './seasons';

/** Has all 366 days. */
const COPTIC_LEAP_YEAR = 1743;

/** Further words that find a feast, a season or a commemoration, by its id. */
const KEYWORDS: Partial<Record<string, string>> = {
  nativity: 'Christmas Xmas',
  'christmas-eve': 'Christmas Eve',
  theophany: 'Baptism Ghetas',
  palm_sunday: 'Hosanna',
  covenant_thursday: 'Maundy Holy',
  good_friday: 'Great Holy',
  bright_saturday: 'Holy Joyous Apocalypse',
  pascha: 'Easter Sunday',
  pentecost: 'Whitsun',
  st_moses: 'Black',
  contemporary_martyrs: '21 Libya',
  'miracle-of-moving-the-mokattam-mountain': 'Simon Tanner',
  nativity_fast: 'Advent Christmas صوم الميلاد',
  jonah_fast: 'Nineveh صوم يونان نينوى',
  great_lent: 'الصوم الكبير',
  holy_week: 'Pascha Passion أسبوع الآلام البصخة',
  holy_fifty: 'Days Khamaseen الخماسين',
  apostles_fast: 'صوم الرسل',
  st_mary_fast: 'Dormition صوم العذراء مريم',
};

/** By commemoration id. A Paramoun can fall before the day of its Synaxarium entry. */
const PARAMOUN_SEASON_IDS: Partial<Record<string, SeasonId>> = {
  'christmas-eve': 'nativity_paramoun',
  'paramoun-of-theophany': 'theophany_paramoun',
};

const RANKS = { majorFeast: 0, feastOrSeason: 1, secondaryFeast: 2, commemoration: 3 };

/** A commemoration, a movable feast or a season. */
export interface ChurchSearchEntry extends Commemoration {
  /** The month and day of its Synaxarium entry; null for a movable feast or a season. */
  synaxariumDay: { month: number; day: number } | null;
  /** Every word that finds the entry, each between spaces. */
  searchText: string;
  /** Of two equal matches, the lower rank is listed first. */
  rank: number;
  /** The Julian Day Numbers of its first and last day; empty in a year that omits it. */
  listDays: (copticYear: number) => number[];
}

function buildSearchText(
  { id, kind, name }: Commemoration,
  feast?: Feast,
  arabicTitle?: string,
): string {
  const feastNames = feast ? [feast.name, feast.arabicName, KEYWORDS[feast.id]] : [];
  const names = [
    name,
    t(`readings.synaxarium.kinds.${kind}`),
    KEYWORDS[id],
    arabicTitle,
    ...feastNames,
  ];
  return ` ${splitWords(names.join(' ')).flatMap(listSpellings).join(' ')} `;
}

function getRank(kind: Commemoration['kind'], feast: Feast | undefined): number {
  if (!feast || !hasMarker(feast)) return RANKS.commemoration;
  if (feast.group === 'seven_major') return RANKS.majorFeast;
  return kind === 'consecration' || kind === 'relics' ? RANKS.secondaryFeast : RANKS.feastOrSeason;
}

function listSeasonBounds(seasonId: SeasonId, copticYear: number): number[] {
  return listSeasons(copticYear).flatMap(({ id, start, end }) =>
    id === seasonId ? [start, end] : [],
  );
}

function listCommemorationEntries(arabicTitles: Record<string, string>): ChurchSearchEntry[] {
  const feastsByCommemorationId = new Map(
    FEASTS.filter((feast) => feast.rule === 'fixed_coptic').map((feast) => [
      feast.commemorationId,
      feast,
    ]),
  );
  const synaxariumDays = COPTIC_MONTHS.flatMap((_month, monthIndex) =>
    Array.from(
      { length: getCopticMonthLength(COPTIC_LEAP_YEAR, monthIndex + 1) },
      (_day, dayIndex) => ({
        month: monthIndex + 1,
        day: dayIndex + 1,
      }),
    ),
  );
  return synaxariumDays.flatMap(({ month, day }) =>
    listCommemorations(month, day).map((commemoration): ChurchSearchEntry => {
      const feast = feastsByCommemorationId.get(commemoration.id);
      const seasonId = PARAMOUN_SEASON_IDS[commemoration.id];
      return {
        ...commemoration,
        synaxariumDay: { month, day },
        searchText: buildSearchText(commemoration, feast, arabicTitles[commemoration.id]),
        rank: getRank(commemoration.kind, feast),
        listDays(year) {
          if (feast) return listFeastDays(feast, year);
          if (seasonId) return listSeasonBounds(seasonId, year);
          return day <= getCopticMonthLength(year, month)
            ? [getCopticJulianDay(year, month, day)]
            : [];
        },
      };
    }),
  );
}

function buildMovableFeastEntry(feast: Feast): ChurchSearchEntry {
  const subject = { id: feast.id, kind: 'feast', name: feast.name } as const;
  return {
    ...subject,
    synaxariumDay: null,
    searchText: buildSearchText(subject, feast),
    rank: getRank(subject.kind, feast),
    listDays: (year) => listFeastDays(feast, year),
  };
}

function buildSeasonEntry({ id, fast }: Season): ChurchSearchEntry {
  const subject = {
    id,
    kind: fast === 'none' ? 'feast' : 'fast',
    name: t(`church.season.${id}`),
  } as const;
  return {
    ...subject,
    synaxariumDay: null,
    searchText: buildSearchText(subject),
    rank: RANKS.feastOrSeason,
    listDays: (year) => listSeasonBounds(id, year),
  };
}

/** The Paramouns are commemorations, and the days after the Nativity have no name of their own. */
function isSearchableSeason({ id }: Season): boolean {
  return !id.endsWith('_paramoun') && id !== 'nativity_to_theophany';
}

/** `arabicTitles` is keyed by commemoration id. */
export function buildChurchSearchIndex(arabicTitles: Record<string, string>): ChurchSearchEntry[] {
  return [
    ...listCommemorationEntries(arabicTitles),
    ...FEASTS.filter(({ rule }) => rule === 'pascha_offset').map(buildMovableFeastEntry),
    ...listSeasons(COPTIC_LEAP_YEAR).filter(isSearchableSeason).map(buildSeasonEntry),
  ];
}
