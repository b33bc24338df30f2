import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { selectStoryPage } from '@/database/views/storyPage';
import {
  buildStoryRows,
  type StoryCursor,
  type StoryPage,
  type StoryRow,
} from '@/domain/story/story';
import { parseSearchTerms, type StoryFilter } from '@/domain/story/storyFilter';
import { DATABASE_QUERY_KEY } from '../useDatabaseQuery';

/** Declared outside the hook, because React Query memoizes `select` by identity. */
function selectRows({ pages }: InfiniteData<StoryPage>): StoryRow[] {
  return buildStoryRows(pages);
}

/** Returns the rows of the loaded pages. A null `carId` selects every car. */
export function useStoryRows(
  carId: string | null,
  searchText: string,
): UseInfiniteQueryResult<StoryRow[]> {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const navigation = useNavigation();
  const today = useToday();
  const searchTerms = parseSearchTerms(
    searchText,
    (type) => t(`entryTypes.${type}`),
    (key) => t(`service.presets.${key}`),
  );
  const filter: StoryFilter = { carId, searchTerms, today };
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'story', filter],
    queryFn: ({ pageParam }) => selectStoryPage(database, filter, pageParam),
    initialPageParam: null as StoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectRows,
    placeholderData: keepPreviousData,
    enabled: () => navigation.isFocused(),
  });
}
