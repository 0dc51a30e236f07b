import type { ReactNode } from 'react';
import { usePreference } from '@/data/personal/use-records';
import { themePreference } from '@/schema/personal/settings';
import { APP_NAME, FAN_MADE_NOTICE } from '@/ui/about';
import { Section } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { DayResetSection } from './day-reset-section';
import { GameDataSection } from './game-data-section';
import { PersonalDataSection } from './personal-data-section';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const [theme, setTheme] = usePreference(themePreference);
  return (
    <ScrollScreen title="Settings" parent="/">
      <Section title="Theme">
        <Segmented label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Section>
      <GameDataSection />
      <DayResetSection />
      <PersonalDataSection />
      <Section title={`About ${APP_NAME}`}>
        <Text tone="muted">{FAN_MADE_NOTICE}</Text>
        <Text tone="muted">
          No account and no tracking. The app goes online only to download game data, and after the first time only when
          you ask.
        </Text>
      </Section>
    </ScrollScreen>
  );
}
