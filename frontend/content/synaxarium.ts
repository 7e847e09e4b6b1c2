import { type Commemoration, listCommemorations } from '../domain/church/commemorations';

interface Narrative {
  epithet: string;
  /** Such as "AD 356". Absent where the source has none or doubts it. */
  year?: string;
  /** A model-written retelling, with a blank line between paragraphs. */
  text: string;
}

export type Saint = Commemoration & Narrative;

/** One for each Coptic month. The narratives are keyed by commemoration id. */
const NARRATIVE_LOADERS: (() => Record<string, Narrative>)[] = [
  () => require('./synaxarium/01-thoout.json'),
  () => require('./synaxarium/02-paope.json'),
  () => require('./synaxarium/03-hathor.json'),
  () => require('./synaxarium/04-koiahk.json'),
  () => require('./synaxarium/05-tobe.json'),
  () => require('./synaxarium/06-meshir.json'),
  () => require('./synaxarium/07-paremhotep.json'),
  () => require('./synaxarium/08-parmoute.json'),
  () => require('./synaxarium/09-pashons.json'),
  () => require('./synaxarium/10-paone.json'),
  () => require('./synaxarium/11-epip.json'),
  () => require('./synaxarium/12-mesore.json'),
  () => require('./synaxarium/13-nasie.json'),
];

/** The saint of the day comes first. Evaluates the narratives of `copticMonth` only. */
export function getSynaxariumEntry(copticMonth: number, copticDay: number): { saints: Saint[] } {
  const commemorations = listCommemorations(copticMonth, copticDay);
  if (!commemorations) {
    throw new RangeError(
      `copticMonth ${copticMonth} and copticDay ${copticDay} are not a Coptic date.`,
    );
  }
  const narratives = NARRATIVE_LOADERS[copticMonth - 1]();
  return {
    saints: commemorations.map((commemoration) => ({
      ...commemoration,
      ...narratives[commemoration.id],
    })),
  };
}
