import { format } from 'date-fns/format';
import { createAttentionInput } from '@/tests/support/attentionInput';
import { createDocument } from '@/tests/support/documents';
import { createLeaseProfile } from '@/tests/support/profiles';
import { createTestSchedule } from '@/tests/support/serviceJobs';
import type { AttentionInput } from '../home/attentionItem';
import { addCalendarDays } from '../calendarDate';
import {
  hasNewDeadline,
  listDeadlines,
  parseReminderId,
  planReminders,
  type Deadline,
} from './reminder';

const OWNED_PROFILE = createLeaseProfile({ odometer: 0, ownership: 'owned' });
const DEADLINE: Deadline = {
  subject: 'document',
  recordId: 'record',
  date: '2027-05-14',
  carName: 'Clio',
};

function describeDeadlines(overrides: Partial<AttentionInput>): string[] {
  return listDeadlines(createAttentionInput(overrides), '2027-01-08').map(
    ({ subject, date }) => `${subject} ${date}`,
  );
}

function listTriggerTimes(deadlines: Deadline[], localTime = '2027-01-08T09:32'): string[] {
  return planReminders(deadlines, Date.parse(localTime)).map(({ triggerAt }) =>
    format(triggerAt, 'yyyy-MM-dd HH:mm'),
  );
}

describe('listDeadlines', () => {
  it('lists a document expiry, a term end, a service date and the day a reading is 45 days old', () => {
    expect(
      describeDeadlines({
        profiles: [createLeaseProfile({ odometer: 0 })],
        documents: [createDocument()],
        serviceSchedules: [
          createTestSchedule([{ intervalMonths: 12, baselineDate: '2026-08-06' }]),
        ],
      }),
    ).toEqual([
      'document 2027-05-14',
      'term 2029-01-08',
      'service 2027-08-06',
      'reading 2027-02-22',
    ]);
  });

  it('omits a replaced document', () => {
    const documents = [
      createDocument({ replacedById: 'successor' }),
      createDocument({ expiresAt: '2028-05-14' }),
    ];

    expect(describeDeadlines({ documents })).toEqual(['document 2028-05-14']);
  });

  it('omits an expired document', () => {
    const documents = [createDocument({ expiresAt: '2027-01-07' })];

    expect(describeDeadlines({ documents })).toEqual([]);
  });

  it('omits an archived car', () => {
    const profiles = [{ ...OWNED_PROFILE, car: { ...OWNED_PROFILE.car, archived: true } }];

    expect(describeDeadlines({ profiles, documents: [createDocument()] })).toEqual([]);
  });

  it('omits the term of a car that is now owned', () => {
    expect(describeDeadlines({ profiles: [OWNED_PROFILE] })).toEqual([]);
  });

  it('omits a service that is due by distance only, without a pace', () => {
    const serviceSchedules = [
      createTestSchedule([{ intervalDistance: 15_000, baselineDate: '2027-01-08' }]),
    ];

    expect(describeDeadlines({ serviceSchedules })).toEqual([]);
  });
});

describe('planReminders', () => {
  it.each<[Deadline['subject'], string[]]>([
    ['document', ['2027-04-14 09:00', '2027-05-07 09:00', '2027-05-13 09:00']],
    ['term', ['2027-03-15 09:00', '2027-05-07 09:00']],
    ['service', ['2027-04-30 09:00', '2027-05-14 09:00']],
  ])('plans the reminders of a %s due on 2027-05-14', (subject, expectedTimes) => {
    expect(listTriggerTimes([{ ...DEADLINE, subject }])).toEqual(expectedTimes);
  });

  it.each(['2027-03-14', '2027-03-28', '2027-04-04'])(
    'triggers at 09:00 on the daylight saving transition of %s',
    (date) => {
      expect(listTriggerTimes([{ ...DEADLINE, subject: 'service', date }])).toContain(
        `${date} 09:00`,
      );
    },
  );

  it('keeps a reminder that is due later today', () => {
    expect(listTriggerTimes([DEADLINE], '2027-05-13T08:59')).toEqual(['2027-05-13 09:00']);
  });

  it('omits a reminder that is due now', () => {
    expect(listTriggerTimes([DEADLINE], '2027-05-13T09:00')).toEqual([]);
  });

  describe('with 30 deadlines on the days of June', () => {
    const deadlines = Array.from({ length: 30 }, (_, index) => ({
      ...DEADLINE,
      date: addCalendarDays('2027-06-30', -index),
    }));

    it('returns 40 of the 90 reminders', () => {
      expect(listTriggerTimes(deadlines)).toHaveLength(40);
    });

    it('omits the latest reminders', () => {
      expect(listTriggerTimes(deadlines).at(-1)).toBe('2027-06-01 09:00');
    });
  });
});

describe('parseReminderId', () => {
  it('returns the subject and record of a planned reminder', () => {
    const [reminder] = planReminders([{ ...DEADLINE, subject: 'service', jobKeys: ['oil'] }], 0);

    expect(parseReminderId(reminder?.id ?? '')).toEqual({ subject: 'service', recordId: 'record' });
  });
});

describe('hasNewDeadline', () => {
  it.each(['reading', 'estimatedService'] as const)('ignores the moved date of a %s', (subject) => {
    const deadline = { ...DEADLINE, subject };

    expect(hasNewDeadline([deadline], [{ ...deadline, date: '2027-05-20' }])).toBe(false);
  });

  it.each([
    [true, 'an added deadline', [DEADLINE, { ...DEADLINE, recordId: 'other' }]],
    [true, 'a changed date', [{ ...DEADLINE, date: '2028-05-14' }]],
    [false, 'a renamed car', [{ ...DEADLINE, carName: 'Van' }]],
    [false, 'a removed deadline', []],
  ])('returns %s for %s', (expectedResult, _change, deadlines) => {
    expect(hasNewDeadline([DEADLINE], deadlines)).toBe(expectedResult);
  });
});
