import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses a button that hides a modal and reports the dismissal, as iOS does and the mock does not. */
export async function pressModalButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  const openModals = screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);
  fireEvent.press(button);
  openModals.forEach(modal => fireEvent(modal, 'dismiss'));
}
