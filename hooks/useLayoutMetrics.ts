import { LayoutContext, type LayoutMetrics } from '@/context/LayoutProvider';
import { useRequiredContext } from '@/context/useRequiredContext';

export function useLayoutMetrics(): LayoutMetrics {
  return useRequiredContext(LayoutContext, 'LayoutProvider');
}
