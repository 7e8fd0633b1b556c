import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses an action of an ActionSheet and reports the sheet's dismissal, as iOS does and the mock does not. */
export async function chooseSheetAction(name: string | RegExp): Promise<void> {
  const action = await screen.findByRole('button', { name });
  const openModals = screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);
  fireEvent.press(action);
  openModals.forEach(modal => fireEvent(modal, 'dismiss'));
}
