import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { AppMark } from '@/components/home/AppMark';
import { FONT_ASSETS } from '@/constants/fonts';
import { SHADOWS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { SCENARIO_NAMES } from '../scenarios/seedScenario';
import { SNAPSHOT_STATES } from '../scenarios/seedSnapshot';
import { PreviewLinks } from './PreviewLinks';

const LINK_GROUPS = [
  { title: 'Scenario (replaces the data)', parameterName: 'scenario', values: SCENARIO_NAMES },
  { title: 'Network', parameterName: 'network', values: ['offline', 'slow'] },
  { title: 'Permissions', parameterName: 'permissions', values: ['denied'] },
  { title: 'Copy of the current data', parameterName: 'snapshot', values: SNAPSHOT_STATES },
  { title: 'Database', parameterName: 'database', values: ['unreadable', 'newer'] },
];

interface PreviewFrameProps {
  parameters: URLSearchParams;
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function PreviewFrame({ parameters }: PreviewFrameProps): ReactNode {
  const colors = useColors();
  useFonts(FONT_ASSETS);
  return (
    <div style={{ flex: 1, display: 'flex', overflow: 'auto', background: colors.background }}>
      <main style={{ margin: 'auto', padding: 16, display: 'flex', gap: 88 }}>
        <div
          style={{ width: 420, paddingTop: 40, display: 'grid', alignContent: 'start', gap: 24 }}
        >
          <div style={{ display: 'flex', alignItems: 'center', gap: 20 }}>
            <AppMark />
            <AppText variant="screenTitle">Leeway</AppText>
          </div>
          <AppText color="onSurfaceVariant">
            A preview of the phone app, with stand-ins for the camera, reminders, location and fuel
            prices. What you enter stays in this browser. Drop a file on the phone to open it as if
            another app had shared it.
          </AppText>
          {LINK_GROUPS.map((group) => (
            <PreviewLinks key={group.parameterName} {...group} parameters={parameters} />
          ))}
        </div>
        <iframe
          title="Leeway"
          src={`/?${parameters.toString()}`}
          width={390}
          height={844}
          style={{
            boxSizing: 'content-box',
            border: `10px solid ${colors.gradientEnd}`,
            borderRadius: 40,
            ...SHADOWS.raised,
          }}
        />
      </main>
    </div>
  );
}
