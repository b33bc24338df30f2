import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

/** Only queries whose key starts with this value outlive a reset. One holds the open database. */
export const LAUNCH_QUERY_KEY = 'launch';

type ResetScreens = (options: { keepsCurrentScreen: boolean }) => void;

/**
 * For use after all data was replaced. Invalidation would keep showing cached results until they
 * reload, and would keep filters that name a deleted car, so this drops the cache and remounts the tabs.
 */
export function useResetScreens(): ResetScreens {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  return ({ keepsCurrentScreen }) => {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== LAUNCH_QUERY_KEY });
    const keptRoutes = keepsCurrentScreen ? [{ key, name }] : [];
    navigation.dispatch(
      CommonActions.reset({ index: keptRoutes.length, routes: [{ name: 'Tabs' }, ...keptRoutes] }),
    );
  };
}
