import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { updateAppearance, useAppearanceStore } from '@/store/appearanceStore';

import { AppearancePreview } from './AppearancePreview';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SWITCHES = [
  { key: 'highContrast', icon: 'contrast-outline', title: 'High contrast', subtitle: 'Stronger text and borders' },
  { key: 'largerText', icon: 'text-outline', title: 'Larger text', subtitle: 'On top of your device’s text size' },
  { key: 'reducedMotion', icon: 'pause-circle-outline', title: 'Reduced motion', subtitle: 'Fewer animations' },
  {
    key: 'reducedStimulation',
    icon: 'leaf-outline',
    title: 'Calm mode',
    subtitle: 'Muted colours, no confetti and no award sounds',
  },
] as const;

export function AppearanceScreen(): ReactNode {
  const preferences = useAppearanceStore();

  return (
    <Screen header={<ScreenHeader title="Appearance" />}>
      <AppearancePreview />
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => updateAppearance({ theme })}
        />
      </Section>
      <Section title="Comfort">
        <ListGroup>
          {SWITCHES.map(({ key, ...rowProps }) => (
            <SwitchRow
              key={key}
              {...rowProps}
              value={preferences[key]}
              onChange={(value) => updateAppearance({ [key]: value })}
            />
          ))}
        </ListGroup>
      </Section>
      <AppText variant="caption" color="textSecondary" align="center">
        These settings apply to this device only.
      </AppText>
    </Screen>
  );
}
