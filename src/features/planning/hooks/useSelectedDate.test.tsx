import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { flushTimers } from '../../../../dev/jest/timers';
import type { AdminTabParamList } from '../../../shared/navigation/routes';
import { useSelectedDate, type PlanningScreenProps } from './useSelectedDate';

const INITIAL_DATE = '2027-01-08';
const SELECTED_DATE = '2027-01-11';

const Tabs = createBottomTabNavigator<AdminTabParamList>();
const navigationRef = createNavigationContainerRef<AdminTabParamList>();

function DateScreen(props: PlanningScreenProps): ReactElement {
  const [date, selectDate] = useSelectedDate(props);
  return <TextInput aria-label="Date" value={date} onChangeText={selectDate} />;
}

function renderWithPendingDate(): void {
  render(
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tabs.Screen
          name="Planning"
          component={DateScreen}
          initialParams={{ date: INITIAL_DATE }}
        />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(screen.getByLabelText('Date'), SELECTED_DATE);
}

test('a selected date shows before the route param changes', () => {
  renderWithPendingDate();

  expect(screen.getByLabelText('Date')).toHaveDisplayValue(SELECTED_DATE);
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ date: INITIAL_DATE });
});

test('a selected date becomes the route param', async () => {
  renderWithPendingDate();

  await flushTimers();

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ date: SELECTED_DATE });
});

test.each([
  ['another date', '2027-03-01'],
  ['the date that the route already has', INITIAL_DATE],
])('a navigation to %s replaces a pending date', async (_description, date) => {
  renderWithPendingDate();

  act(() => navigationRef.navigate('Planning', { date }));
  await flushTimers();

  expect(screen.getByLabelText('Date')).toHaveDisplayValue(date);
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ date });
});
