import type { ComponentType, ReactNode } from 'react';

import { useAppStore } from '@/context/runtime';
import type { DateRange } from '@/domain/dates/iso-date';
import { getPageCount, getPageRange, type Paging, selectPageDate } from '@/domain/views/pages';
import { useToday } from '@/hooks/use-device';

import { Pager } from './pager';

interface DatePagerProps {
  paging: Paging;
  width: number;
  Page: ComponentType<DateRange>;
}

/** Shows the page of the selected date, and moves the selection when the user swipes. */
export function DatePager({ paging, width, Page }: DatePagerProps): ReactNode {
  const { selectedDate, jumpCount, selectDate } = useAppStore('view', (state) => state);
  const today = useToday();
  return (
    <Pager
      key={`${jumpCount}-${paging.getStartDate(0)}`}
      pageIndex={paging.getPageIndex(selectedDate)}
      pageCount={getPageCount(paging)}
      width={width}
      onPageChange={(pageIndex) => selectDate(selectPageDate(paging, pageIndex, today))}
      renderPage={(pageIndex) => <Page {...getPageRange(paging, pageIndex)} />}
    />
  );
}
