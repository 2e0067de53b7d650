import { MAX_REPEAT_DAYS } from '@secantly/domain/rules/assignmentFields.js';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { DateCalendar } from '@/Components/Common/DateCalendar';
import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { Sheet } from '@/Components/Common/Sheet';
import { SwitchCard } from '@/Components/Common/SwitchCard';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { createRepeat } from '@/utils/assignmentForm';

import { WeekdayToggles } from './WeekdayToggles';

export function RepeatFields({ builder }) {
  const { getNow } = useAccount();
  const { clock } = useAdapters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { repeat } = builder.values;
  const changeRepeat = (changes) => builder.changeValues({ repeat: { ...repeat, ...changes } });

  function selectLastDay(until) {
    changeRepeat({ until });
    setIsCalendarOpen(false);
  }

  return (
    <>
      <SwitchCard
        icon="repeat"
        tone="success"
        title="Repeat"
        subtitle={
          repeat ? 'Fresh questions each day, due at midnight.' : 'Once, due at midnight tonight.'
        }
        isOn={Boolean(repeat)}
        onChange={(isOn) => builder.changeValues({ repeat: isOn ? createRepeat(getNow()) : null })}
      />
      {repeat && (
        <>
          <WeekdayToggles
            weekdays={repeat.weekdays}
            onChange={(weekdays) => changeRepeat({ weekdays })}
          />
          <ListCard
            icon="calendar"
            tone="info"
            caption="Last day"
            title={format(parseISO(repeat.until), 'EEEE d MMMM')}
            onPress={() => setIsCalendarOpen(true)}
          />
          <Notice tone="danger">{builder.getFieldError('repeat')}</Notice>
        </>
      )}
      {isCalendarOpen && (
        <Sheet title="Last day" onClose={() => setIsCalendarOpen(false)}>
          <DateCalendar
            value={repeat.until}
            minDate={clock.getLocalDate(getNow())}
            maxDate={clock.getLocalDate(addDays(getNow(), MAX_REPEAT_DAYS))}
            onChange={selectLastDay}
          />
        </Sheet>
      )}
    </>
  );
}
