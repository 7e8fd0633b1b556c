import { useNavigation } from '@react-navigation/native';
import { useSnackbar } from '../../../shared/components';

/** Returns a function that leaves the screen and confirms what was done. */
export function useCloseWithMessage(): (text: string) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  return text => {
    navigation.goBack();
    showSnackbar({ text });
  };
}
