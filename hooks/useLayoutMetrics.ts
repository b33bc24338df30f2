import { LayoutContext, type LayoutMetrics } from '@/context/LayoutProvider';
import { useRequiredContext } from './useRequiredContext';

export function useLayoutMetrics(): LayoutMetrics {
  return useRequiredContext(LayoutContext, 'LayoutProvider');
}
