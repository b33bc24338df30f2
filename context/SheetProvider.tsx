import {
  createContext,
  Fragment,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { SHEET_SLIDE_DURATION_MS } from '@/constants/sheets';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useAppContext } from './AppContextProvider';

type RenderSheet = (isOpen: boolean) => ReactNode;

interface HostedSheet {
  renderSheet: RenderSheet;
  isOpen: boolean;
}

interface SheetHost {
  showSheet: (sheetId: string, renderSheet: RenderSheet) => void;
  hideSheet: (sheetId: string) => void;
}

const SheetHostContext = createContext<SheetHost | null>(null);

/** Renders sheets above `children`. A native modal would also cover dialogs and flash messages. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useAppContext();
  const [sheetsById, setSheetsById] = useState<Record<string, HostedSheet>>({});
  const hasOpenSheet = Object.values(sheetsById).some(({ isOpen }) => isOpen);

  const host = useMemo<SheetHost>(
    () => ({
      showSheet(sheetId, renderSheet) {
        setSheetsById((sheets) => ({ ...sheets, [sheetId]: { renderSheet, isOpen: true } }));
      },
      hideSheet(sheetId) {
        setSheetsById((sheets) => {
          const sheet = sheets[sheetId];
          return sheet ? { ...sheets, [sheetId]: { ...sheet, isOpen: false } } : sheets;
        });
        clock.startTimer(() => {
          setSheetsById((sheets) => {
            const { [sheetId]: sheet, ...otherSheets } = sheets;
            return sheet?.isOpen ? sheets : otherSheets;
          });
        }, SHEET_SLIDE_DURATION_MS);
      },
    }),
    [clock],
  );

  return (
    <SheetHostContext value={host}>
      <View className="flex-1" collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </View>
      {Object.entries(sheetsById).map(([sheetId, { renderSheet, isOpen }]) => (
        <Fragment key={sheetId}>{renderSheet(isOpen)}</Fragment>
      ))}
    </SheetHostContext>
  );
}

/**
 * Renders a sheet in `SheetProvider`. After the caller unmounts, the sheet stays for
 * `SHEET_SLIDE_DURATION_MS` with `isOpen` false.
 */
export function useSheetPortal(renderSheet: RenderSheet): void {
  const { showSheet, hideSheet } = useRequiredContext(SheetHostContext, 'SheetProvider');
  const sheetId = useId();
  useLayoutEffect(() => showSheet(sheetId, renderSheet), [renderSheet, sheetId, showSheet]);
  useLayoutEffect(() => () => hideSheet(sheetId), [hideSheet, sheetId]);
}
