import { formatDate } from '@/domain/dates/format';
import type { WidgetDay } from '@/domain/widgets/widget-days';
import {
  type UpcomingEvent,
  VISIBLE_EVENT_COUNT,
  type WidgetEntry,
} from '@/domain/widgets/widget-entry';
import type { WidgetKind } from '@/domain/widgets/widget-kinds';
import { t } from '@/locales/i18n';
import type { ColorName } from '@/styles/palettes';

import { getContentWidth, type WidgetFrame } from './frame';
import {
  createCaption,
  createLabel,
  createTitle,
  SPACER,
  type StackNode,
  type WidgetLayout,
  type WidgetNode,
} from './nodes';

/** The content width of a small widget, and of each half of a wide one. */
const COLUMN_WIDTH = 122;
const CROSS: WidgetNode = { type: 'cross', color: 'feast' };

function createColumn(...children: WidgetNode[]): StackNode {
  return { type: 'column', flex: 1, children };
}

function createRow(...children: WidgetNode[]): StackNode {
  return { type: 'row', flex: 1, children };
}

/** Names the weekday, because Android can keep an image for 30 minutes after midnight. */
function createHeader(leading: WidgetNode, { date }: WidgetDay, color: ColorName): StackNode {
  const weekday = createCaption(formatDate(date, 'shortWeekday'), color);
  return { type: 'row', children: [leading, SPACER, weekday] };
}

function createDateColumn(day: WidgetDay, labelColor: ColorName, color: ColorName): StackNode {
  const month = `${day.copticMonth} ${day.copticYear}`;
  return createColumn(
    createCaption(day.label, labelColor),
    SPACER,
    createTitle(day.copticDay, color, { fontSize: 44, width: COLUMN_WIDTH, height: 49 }),
    createTitle(month, color, { fontSize: 18, width: COLUMN_WIDTH, height: 23 }),
  );
}

function createNotice(notice: 'expired' | 'noEvents'): StackNode {
  const titleBox = { fontSize: 18, width: COLUMN_WIDTH, height: 46 };
  return createColumn(
    CROSS,
    SPACER,
    createTitle(t(`widgets.${notice}.title`), 'text', titleBox),
    createCaption(t(`widgets.${notice}.message`), 'textSecondary', 2),
  );
}

function createEventList(events: UpcomingEvent[]): StackNode {
  if (events.length === 0) return createNotice('noEvents');
  const rows = events.map(({ title, time, color, link }) => ({
    ...createRow(
      { type: 'bar', calendarColor: color },
      createColumn(createLabel(title), createCaption(time, 'textSecondary')),
    ),
    link,
  }));
  return createColumn(...rows, ...Array<StackNode>(VISIBLE_EVENT_COUNT - rows.length).fill(SPACER));
}

function buildCopticDayLayout(day: WidgetDay, { isWide }: WidgetFrame): WidgetLayout {
  const date = createDateColumn(day, 'goldOnPrimary', 'onPrimary');
  const titleBox = { fontSize: 17, width: COLUMN_WIDTH, height: 100 };
  const summary = createColumn(
    SPACER,
    createTitle(day.feast ?? day.saint, 'onPrimary', titleBox),
    createCaption(day.fast, 'goldOnPrimary'),
  );
  return {
    background: 'primary',
    watermark: 'goldOnPrimary',
    link: day.dayLink,
    content: isWide ? createRow(date, summary) : date,
  };
}

function buildSaintLayout(day: WidgetDay, frame: WidgetFrame): WidgetLayout {
  const titleBox = { fontSize: frame.isWide ? 24 : 19, width: getContentWidth(frame), height: 78 };
  return {
    background: 'feastBackground',
    link: day.saintLink,
    content: createColumn(
      createHeader(CROSS, day, 'feast'),
      SPACER,
      createCaption(t('widgets.kinds.Saint.name'), 'feast'),
      createTitle(day.saint, 'text', titleBox),
    ),
  };
}

function buildFastLayout(day: WidgetDay, frame: WidgetFrame): WidgetLayout {
  const titleBox = { fontSize: frame.isWide ? 30 : 24, width: getContentWidth(frame), height: 35 };
  return {
    background: day.fastLevel === 'none' ? 'surface' : 'fastBackground',
    link: day.dayLink,
    content: createColumn(
      createHeader(
        createCaption(t('widgets.kinds.Fast.name'), 'textSecondary'),
        day,
        'textSecondary',
      ),
      SPACER,
      createTitle(day.fast, 'text', titleBox),
      SPACER,
      ...day.fastNotes.map((note) => createCaption(note, 'fast', 2)),
    ),
  };
}

function buildEventsLayout(
  day: WidgetDay,
  events: UpcomingEvent[],
  { isWide }: WidgetFrame,
): WidgetLayout {
  const list = createEventList(events);
  return {
    background: 'surface',
    link: day.dayLink,
    content: isWide ? createRow(createDateColumn(day, 'textSecondary', 'text'), list) : list,
  };
}

function buildExpiredLayout(): WidgetLayout {
  return { background: 'surface', content: createNotice('expired') };
}

/** A null `entry` means that no data covers the current date. */
export function buildWidgetLayout(
  kind: WidgetKind,
  entry: WidgetEntry | null,
  frame: WidgetFrame,
): WidgetLayout {
  if (!entry) return buildExpiredLayout();
  const { day, events } = entry;
  switch (kind) {
    case 'CopticDay':
      return buildCopticDayLayout(day, frame);
    case 'Saint':
      return buildSaintLayout(day, frame);
    case 'Fast':
      return buildFastLayout(day, frame);
    case 'NextEvents':
      return events ? buildEventsLayout(day, events, frame) : buildExpiredLayout();
  }
}
