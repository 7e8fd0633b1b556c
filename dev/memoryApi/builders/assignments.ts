import { nanoid } from '@reduxjs/toolkit';
import type { Assignment, Series } from '../../../src/services/api';
import { getToday } from '../../../src/shared/utils/dates';

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: nanoid(),
    seriesId: 'series-1',
    date: getToday(),
    originalDate: getToday(),
    employeeId: 'user-1',
    employeeName: 'Marit Kuipers',
    relationId: 'relation-1',
    relationName: 'Fam. Mulder',
    phone: null,
    objectId: 'object-1',
    objectLabel: 'House',
    address: 'Kerkstraat 5, 8011 AB Zwolle',
    objectNotes: null,
    minutes: 30,
    status: 'planned',
    note: null,
    completionNote: null,
    skipReason: null,
    doneAt: null,
    updatedAt: '2027-01-01T10:00:00Z',
    lines: [{ orderId: 'order-1', description: 'Windows, outside', performed: true }],
    ...overrides,
  };
}

/** The weekly series of buildAssignment. */
export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: 'series-1',
    relationId: 'relation-1',
    objectId: 'object-1',
    employeeId: 'user-1',
    employeeName: 'Marit Kuipers',
    orderIds: ['order-1'],
    recurrence: 'week',
    interval: 1,
    weekday: 2,
    weekNumbers: [],
    excludedWeekdays: [],
    startDate: '2027-01-05',
    endDate: null,
    nextDate: getToday(),
    minutes: 30,
    note: null,
    updatedAt: '2027-01-01T10:00:00Z',
    ...overrides,
  };
}
