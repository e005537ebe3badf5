import {
  mdiCalendar,
  mdiCalendarBlank,
  mdiCheck,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClose,
  mdiMenuDown,
  mdiPencil,
  mdiPencilOutline,
  mdiArrowLeft,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Icon } from './Icon';
import { paperThemes, useIsDark } from './theme';

/** The icons that Paper and its date picker ask for by name. Ours are passed as paths. */
const named: Record<string, string> = {
  'arrow-left': mdiArrowLeft,
  calendar: mdiCalendar,
  'calendar-blank': mdiCalendarBlank,
  check: mdiCheck,
  'chevron-down': mdiChevronDown,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  'chevron-up': mdiChevronUp,
  close: mdiClose,
  'menu-down': mdiMenuDown,
  pencil: mdiPencil,
  'pencil-outline': mdiPencilOutline,
};

const settings = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon path={named[name] ?? name} color={color} size={size} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <PaperProvider theme={useIsDark() ? paperThemes.dark : paperThemes.light} settings={settings}>
      {children}
    </PaperProvider>
  );
}
