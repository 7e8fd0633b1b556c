import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EmployeeOccupancy } from '../../../services/api';
import { AppText, Card, Column, Row } from '../../../shared/components';
import { describeEmployeeOccupancy } from '../occupancy';
import { OccupancyBar, OccupancyText } from './OccupancyBar';

/** One day's occupancy of each employee who works, has work or is absent. */
export function EmployeeOccupancyCard({
  employees,
}: {
  employees: EmployeeOccupancy[];
}): ReactElement | null {
  const shownEmployees = employees.filter(
    employee => employee.capacityMinutes > 0 || employee.plannedMinutes > 0 || employee.absent,
  );
  if (shownEmployees.length === 0) {
    return null;
  }
  return (
    <Card>
      {shownEmployees.map(employee => (
        <Column key={employee.employeeId} accessible gap="xs" padding="md">
          <Row wrap style={styles.texts}>
            <AppText variant="label" style={styles.name}>
              {employee.employeeName}
            </AppText>
            <OccupancyText workload={employee}>{describeEmployeeOccupancy(employee)}</OccupancyText>
          </Row>
          <OccupancyBar workload={employee} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
