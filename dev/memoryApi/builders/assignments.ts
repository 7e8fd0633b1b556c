import { nanoid } from '@reduxjs/toolkit';
import type { Assignment } from '../../../src/services/api';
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
