import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { DateCalendar } from '@/Components/Common/DateCalendar';
import { Notice } from '@/Components/Common/Notice';
import { Sheet } from '@/Components/Common/Sheet';
import { SheetHost } from '@/Components/Common/SheetHost';
import { TextField } from '@/Components/Common/TextField';

import { Stack } from '../../app/navigation/navigators';

beforeEach(() => jest.clearAllMocks());

describe('Sheet', () => {
  const navigationRef = { current: null };

  function SheetScreen({ route }) {
    return (
      <>
        <Text>Screen text</Text>
        {route.params.isOpen && <Sheet title="Sheet title" onClose={() => {}} />}
      </>
    );
  }

  async function openSheet() {
    render(
      <SheetHost>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Owner" component={SheetScreen} initialParams={{ isOpen: true }} />
            <Stack.Screen name="Other" component={Text} />
          </Stack.Navigator>
        </NavigationContainer>
      </SheetHost>,
    );
    await screen.findByText('Sheet title');
  }

  const unmountSheet = () => act(() => navigationRef.current.setParams({ isOpen: false }));

  it('hides its screen from screen readers', async () => {
    await openSheet();
    expect(screen.queryByText('Screen text')).toBeNull();
  });

  it('returns its screen to screen readers once it is unmounted', async () => {
    await openSheet();
    unmountSheet();
    expect(screen.getByText('Screen text')).toBeOnTheScreen();
  });

  it('leaves no content behind when it is unmounted while opening', async () => {
    await openSheet();
    unmountSheet();
    expect(screen.queryByText('Sheet title')).toBeNull();
  });

  it('closes when another screen gains focus', async () => {
    await openSheet();
    act(() => navigationRef.current.navigate('Other'));
    expect(screen.queryByText('Sheet title')).toBeNull();
  });

  it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openSheet();
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('screen reader announcements', () => {
  it("speaks a field's error", () => {
    render(<TextField label="Name" errorMessage="Enter a name." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });

  it('speaks a danger notice', () => {
    render(<Notice tone="danger">Try again.</Notice>);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Try again.');
  });
});

describe('DateCalendar', () => {
  const getDay = (name) => screen.getByRole('radio', { name });

  it('lists every day of a leap February', () => {
    render(<DateCalendar value="2028-02-10" />);
    expect(screen.getAllByRole('radio')).toHaveLength(29);
  });

  it('enables only the days from minDate to maxDate', () => {
    render(<DateCalendar value="2027-03-10" minDate="2027-03-09" maxDate="2027-03-11" />);
    expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(3);
  });

  it('selects a date in the next month', () => {
    const onChange = jest.fn();
    render(<DateCalendar value="2027-01-31" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
    fireEvent.press(getDay('Monday 1 February 2027'));
    expect(onChange).toHaveBeenCalledWith('2027-02-01');
  });
});
