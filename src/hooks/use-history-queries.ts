import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
    getCountPage,
    getEndedCount,
    getUsualRange,
    PAGE_SIZE,
    type CountKey,
} from '@/crud/counts';
import { getRangeOverview, type RangeOverview } from '@/crud/overview';
import type { Database } from '@/db/database';
import type { EndedCount, EndedCountWithKicks } from '@/helpers/count';
import type { ExportRange } from '@/helpers/periods';
import type { UsualRange } from '@/helpers/usual-range';

import { useApp, useEnvironment } from './use-app';

export interface CountDetail {
    count: EndedCountWithKicks;
    /** The range as of this count. Null for a stopped count. */
    usualRange: UsualRange | null;
}

interface CountList {
    counts: EndedCount[] | undefined;
    isError: boolean;
    loadNextPage: () => void;
}

/** Reads only while its screen is focused, so a tap never pays for the screens behind Count. */
function useDatabaseQuery<Data>(
    queryKey: (string | number)[],
    read: (database: Database) => Data,
): UseQueryResult<Data> {
    const { getDatabase } = useApp();
    return useQuery({
        queryKey,
        queryFn: () => read(getDatabase()),
        enabled: useIsFocused(),
        // A new day or range keeps the old data until it is read, so lists stay mounted.
        placeholderData: keepPreviousData,
    });
}

function readCountDetail(database: Database, id: string): CountDetail | null {
    const count = getEndedCount(database, id);
    if (!count) return null;
    const usualRange = count.status === 'completed' ? getUsualRange(database, count) : null;
    return { count, usualRange };
}

export function useCountDetail(id: string): UseQueryResult<CountDetail | null> {
    return useDatabaseQuery(['count', id], (database) => readCountDetail(database, id));
}

/** Has its own key: a card left open must not keep a stale note cached for Count detail. */
export function useResultRange(id: string): UseQueryResult<UsualRange | null> {
    return useDatabaseQuery(
        ['resultRange', id],
        (database) => readCountDetail(database, id)?.usualRange ?? null,
    );
}

export function useUsualRange(): UseQueryResult<UsualRange | null> {
    return useDatabaseQuery(['usualRange'], (database) => getUsualRange(database));
}

export function useRangeOverview(range: ExportRange): UseQueryResult<RangeOverview> {
    const today = useEnvironment((state) => state.today);
    return useDatabaseQuery(['overview', range, today], (database) =>
        getRangeOverview(database, range, today),
    );
}

export function useCountList(): CountList {
    const { getDatabase } = useApp();
    const { data, isError, isFetching, fetchNextPage } = useInfiniteQuery({
        queryKey: ['countList'],
        queryFn: ({ pageParam }) => getCountPage(getDatabase(), pageParam),
        initialPageParam: null as CountKey | null,
        getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
        enabled: useIsFocused(),
    });
    return {
        counts: data?.pages.flat(),
        isError,
        loadNextPage: () => void (isFetching || fetchNextPage()),
    };
}
