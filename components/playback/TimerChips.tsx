import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, type ChipOption } from '@/components/ui/ChipGroup';
import { TIMER_CHOICES, type TimerChoice } from '@/domain/timer';

interface Props {
  label: string;
  selectedValue: TimerChoice;
  onSelect: (choice: TimerChoice) => void;
}

export function TimerChips(props: Props): ReactNode {
  const { t } = useTranslation();
  const options = TIMER_CHOICES.map((value): ChipOption<TimerChoice> =>
    value === 'continuous'
      ? { value, label: t('timer.continuous'), icon: 'all-inclusive' }
      : {
          value,
          label: t('duration.spokenMinutes', { count: value }),
          shortLabel: t('duration.minutes', { minutes: value }),
        },
  );
  return <ChipGroup options={options} {...props} />;
}
